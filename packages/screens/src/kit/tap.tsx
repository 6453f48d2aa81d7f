import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { size } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

const target = { minHeight: size.target, minWidth: size.target, justifyContent: 'center' } as const;

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tap({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [target, style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}

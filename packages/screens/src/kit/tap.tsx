import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type HostInstance,
  type KeyDownEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { size } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<HostInstance>;
  onPress?: () => void;
  style?: ViewProps['style'];
}

const target = { minHeight: size.target, minWidth: size.target, justifyContent: 'center' } as const;

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tap({ role = 'button', style, ...props }: Props): ReactNode {
  // A browser presses only buttons with Space, but people expect it to tick and choose too.
  function pressWithSpace(event: KeyDownEvent): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    props.onPress?.();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' || props.disabled ? undefined : pressWithSpace}
      {...props}
      style={({ pressed }) => [target, style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}

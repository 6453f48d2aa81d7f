import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type HostInstance,
  type KeyDownEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useAcceptTap } from './double-tap-guard';
import { size } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<HostInstance>;
  onPress?: () => void;
  style?: ViewProps['style'];
}

const target = { minHeight: size.target, minWidth: size.target, justifyContent: 'center' } as const;

/** The base of every control: large enough for a thumb and visibly pressed. A double tap counts once. */
export function Tap({ role = 'button', style, onPress, ...props }: Props): ReactNode {
  const acceptTap = useAcceptTap();

  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap(event)) onPress?.();
  }

  // A browser presses only buttons with Space, but people expect it to tick and choose too.
  function pressWithSpace(event: KeyDownEvent): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' || props.disabled ? undefined : pressWithSpace}
      onPress={handlePress}
      {...props}
      style={({ pressed }) => [target, style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}

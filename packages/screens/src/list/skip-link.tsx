import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { radius, space, useColours, useIsDesk } from '../kit/theme';

/** Moves the keyboard's focus across the desk. It shows only while Tab rests on it. */
export function SkipLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const [hasFocus, setFocus] = useState(false);
  const backgroundColor = useColours().accent;
  if (!useIsDesk()) return null;
  return (
    <Tap
      onPress={onPress}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      style={[styles.link, { backgroundColor }, !hasFocus && styles.unseen]}
    >
      <Text kind="strong" colour="onFill">
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    bottom: space.l,
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.capsule,
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
});

import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { radius, size, space, useColours } from './theme';

interface Props {
  label: string;
  /** While a promise that this returns is pending, the button is busy and ignores more taps. */
  onPress: () => unknown;
  /** `main` is the one large filled button of a screen. */
  look?: 'main' | 'filled' | 'tinted' | 'plain';
  tone?: 'accent' | 'danger';
  icon?: Glyph;
  /** Shows the icon alone. The label is still read out. */
  iconOnly?: boolean;
  disabled?: boolean;
  grow?: boolean;
}

export function Button(props: Props): ReactNode {
  const {
    label,
    onPress,
    look = 'tinted',
    tone = 'accent',
    icon,
    iconOnly,
    disabled,
    grow,
  } = props;
  const colours = useColours();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function press(): Promise<void> {
    if (isRunning.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;

    isRunning.current = true;
    setBusy(true);
    await work.finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }

  const isFilled = look === 'main' || look === 'filled';
  const ink = isFilled ? 'onFill' : tone;
  return (
    <Tap
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => void press()}
      style={[
        styles.button,
        look !== 'plain' && {
          backgroundColor: colours[isFilled ? tone : (`${tone}Tint` as const)],
        },
        look === 'main' && styles.main,
        (iconOnly ?? look === 'plain') && styles.tight,
        grow && styles.grow,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {icon && !isBusy && <Icon glyph={icon} colour={ink} size={20} />}
      {!iconOnly && (
        <Text kind="strong" colour={ink} centred>
          {label}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l + space.xs,
    paddingVertical: space.s,
    borderRadius: radius.capsule,
    maxWidth: '100%',
  },
  main: { minHeight: size.mainButton },
  tight: { paddingHorizontal: space.m },
  grow: { flexGrow: 1 },
});

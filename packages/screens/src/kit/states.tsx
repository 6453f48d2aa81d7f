import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, useColours } from './theme';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

/** What a screen or tab shows when it has nothing, or could not load. */
export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const colours = useColours();
  return (
    <Column style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colours.neutralTint }]}>
        <Icon glyph={icon} colour="neutral" size={32} />
      </View>
      <Text kind="heading" centred>
        {title}
      </Text>
      {text ? (
        <Text colour="neutral" centred style={styles.text}>
          {text}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactNode {
  const colours = useColours();
  return (
    <Column style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colours.accent} />
      <Text colour="neutral">{label}…</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: 40, paddingHorizontal: space.l },
  disc: { padding: 20, borderRadius: radius.capsule },
  text: { maxWidth: 360 },
});

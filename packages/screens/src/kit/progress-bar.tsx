import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { radius, useColours } from './theme';

interface Props {
  label: string;
  fraction: number;
  /** Shown in place of the label and percentage. */
  caption?: string;
}

export function ProgressBar({ label, fraction, caption }: Props): ReactNode {
  const { active, activeTint } = useColours();
  const percent = Math.floor(fraction * 100);
  return (
    <Column gap="none" role="progressbar" aria-label={label} aria-valuenow={percent} grow>
      <Text kind="caption" colour="active">
        {caption ?? `${label} ${percent}%`}
      </Text>
      <View style={[styles.bar, { backgroundColor: activeTint }]}>
        <View style={[styles.bar, { backgroundColor: active, width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.capsule },
});

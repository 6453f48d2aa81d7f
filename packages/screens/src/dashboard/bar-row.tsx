import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours, type Tone } from '../kit/theme';

interface Props {
  label: string;
  value: string;
  detail?: string;
  /** The bar's length, from 0 to 1. */
  share: number;
  tone: Tone;
  onPress: () => void;
}

/** One bar of a chart, as a row of a group. Its words say all that the bar shows. */
export function BarRow({ label, value, detail, share, tone, onPress }: Props): ReactNode {
  const colours = useColours();
  return (
    <Tap
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { borderTopColor: colours.line }]}
    >
      <Column gap="xs" grow>
        <Inline wrap style={styles.spread}>
          <Text kind="detail">{label}</Text>
          <Text kind="label" style={styles.value}>
            {value}
          </Text>
        </Inline>
        <View style={[styles.track, { backgroundColor: colours.neutralTint }]}>
          {share > 0 && (
            <View
              style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colours[tone] }]}
            />
          )}
        </View>
        {detail ? <Detail>{detail}</Detail> : null}
      </Column>
      <Icon glyph={ChevronRight} colour="outline" size={20} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
    borderTopWidth: 1,
    outlineOffset: -3,
  },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { height: space.s, borderRadius: radius.capsule },
  bar: { height: space.s, minWidth: space.s, borderRadius: radius.capsule },
});

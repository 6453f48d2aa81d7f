import type { Flow } from '@fsc/domain/dashboard/dashboard';
import { grainOf } from '@fsc/domain/dashboard/period';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../kit/button';
import { Cell, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, size, space, useColours } from '../kit/theme';
import { formatDay } from '../time/format';
import { formatNumber, openedIn, resolvedIn, showComplaints, type ChartProps } from './figures';
import { formatPeriod } from './periods';

const TALLEST_BAR = 132;

type Series = 'opened' | 'resolved';

/** One series is filled and the other outlined, so that colour alone does not tell them apart. */
function usePaint(): Record<Series, Pick<ViewStyle, 'backgroundColor' | 'borderColor'>> {
  const { accent, success, successTint } = useColours();
  return {
    opened: { backgroundColor: accent, borderColor: accent },
    resolved: { backgroundColor: successTint, borderColor: success },
  };
}

interface SliceProps {
  slice: Flow;
  label: string;
  most: number;
  isChosen: boolean;
  onPress: () => void;
}

function Slice({ slice, label, most, isChosen, onPress }: SliceProps): ReactNode {
  const { neutralTint } = useColours();
  const paint = usePaint();
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={`${formatPeriod(slice)}: ${slice.opened} opened, ${slice.resolved} resolved`}
      onPress={onPress}
      style={[styles.slice, isChosen && { backgroundColor: neutralTint }]}
    >
      <View style={styles.pair}>
        {(['opened', 'resolved'] as const).map((series) => (
          <View key={series} style={styles.column}>
            <Text kind="caption" colour="neutral">
              {formatNumber(slice[series])}
            </Text>
            <View
              style={[
                styles.bar,
                paint[series],
                { height: (TALLEST_BAR * slice[series]) / most },
                slice[series] === 0 && styles.unseen,
              ]}
            />
          </View>
        ))}
      </View>
      <Text kind="caption" colour={isChosen ? 'text' : 'neutral'} centred>
        {label}
      </Text>
    </Tap>
  );
}

export function TrendChart({ dashboard }: ChartProps): ReactNode {
  const { trend } = dashboard;
  const paint = usePaint();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [chosenDay, choose] = useState<string>();
  const chosen = trend.find(({ from }) => from === chosenDay) ?? trend.at(-1) ?? dashboard;
  const most = Math.max(1, ...trend.flatMap(({ opened, resolved }) => [opened, resolved]));

  function labelOf({ from }: Flow): string {
    const [date, month, year] = formatDay(from).split(' ');
    return grainOf(dashboard) === 'month' ? `${month}\n${year}` : `${date}\n${month}`;
  }

  return (
    <Group title={`Opened and resolved, by ${grainOf(dashboard)}`}>
      <Cell>
        <Inline>
          <View style={[styles.key, paint.opened]} />
          <Detail>Opened</Detail>
          <View style={[styles.key, paint.resolved]} />
          <Detail>Resolved</Detail>
        </Inline>
        <ScrollView
          ref={scroller}
          horizontal
          role="radiogroup"
          aria-label="Part of the period"
          contentContainerStyle={styles.plot}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          {trend.map((slice) => (
            <Slice
              key={slice.from}
              slice={slice}
              label={labelOf(slice)}
              most={most}
              isChosen={slice === chosen}
              onPress={() => choose(slice.from)}
            />
          ))}
        </ScrollView>
      </Cell>
      <Cell>
        <Inline wrap style={styles.spread}>
          <Text kind="label">{formatPeriod(chosen)}</Text>
          <Inline wrap style={styles.shrink}>
            <Button
              label={`${formatNumber(chosen.opened)} opened`}
              onPress={() => showComplaints(dashboard, openedIn(chosen))}
            />
            <Button
              label={`${formatNumber(chosen.resolved)} resolved`}
              onPress={() => showComplaints(dashboard, resolvedIn(chosen))}
            />
          </Inline>
        </Inline>
      </Cell>
    </Group>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1 },
  slice: {
    flexGrow: 1,
    minWidth: size.target,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.group,
    outlineOffset: -3,
  },
  pair: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TALLEST_BAR + space.xl,
  },
  column: { alignItems: 'center' },
  bar: {
    alignSelf: 'stretch',
    minWidth: 18,
    borderWidth: 2,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
  unseen: { borderWidth: 0 },
  key: { width: 14, height: 14, borderWidth: 2, borderRadius: space.xs },
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
});

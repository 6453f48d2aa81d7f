import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { BacklogChart, ModelChart } from './bar-charts';
import type { ChartProps } from './figures';
import { FirstTimeFixCard, SlaCard, SpeedCard } from './headlines';
import { TrendChart } from './trend-chart';

/** Side by side while each has room, and one under another on a phone. */
function Across({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap gap="xl" style={styles.across}>
      {Children.map(children, (child) => (
        <View style={styles.card}>{child}</View>
      ))}
    </Inline>
  );
}

export function Charts({ dashboard }: ChartProps): ReactNode {
  const { opened, resolved, backlog } = dashboard;
  if (opened + resolved === 0 && backlog.every(({ count }) => count === 0)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Nothing to chart"
        text="No complaint was opened or resolved in this period. Try a longer one."
      />
    );
  }
  return (
    <>
      <Across>
        <SpeedCard dashboard={dashboard} />
        <SlaCard dashboard={dashboard} />
        <FirstTimeFixCard dashboard={dashboard} />
      </Across>
      <TrendChart dashboard={dashboard} />
      <Across>
        <BacklogChart dashboard={dashboard} />
        <ModelChart dashboard={dashboard} />
      </Across>
    </>
  );
}

const styles = StyleSheet.create({
  across: { alignItems: 'flex-start' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});

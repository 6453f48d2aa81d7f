import type { Split } from '@fsc/domain/dashboard/dashboard';
import type { ComplaintFilters } from '@fsc/domain/search/filters';
import type { ReactNode } from 'react';
import { Cell, Group } from '../kit/group';
import { Detail, Text } from '../kit/text';
import type { Tone } from '../kit/theme';
import { BarRow } from './bar-row';
import { formatNumber, openedIn, resolvedIn, showComplaints, type ChartProps } from './figures';

const NO_FIGURE = '–';

function Headline({ figure, basis }: { figure: string; basis: string }): ReactNode {
  return (
    <Cell gap="xs">
      <Text kind="title">{figure}</Text>
      <Detail>{figure === NO_FIGURE ? 'None in this period' : basis}</Detail>
    </Cell>
  );
}

/** Rounded down, so that one miss never reads as 100%. */
function percentMet({ met, missed }: Split): string {
  return met + missed > 0 ? `${Math.floor((100 * met) / (met + missed))}%` : NO_FIGURE;
}

function formatHours(hours: number | null): string {
  if (hours === null) return NO_FIGURE;
  return hours < 48 ? `${formatNumber(hours)} h` : `${formatNumber(hours / 24)} days`;
}

interface SplitProps extends ChartProps {
  title: string;
  basis: string;
  split: Split;
  sides: Record<keyof Split, { label: string; tone: Tone; filters: ComplaintFilters }>;
}

function SplitCard({ dashboard, title, basis, split, sides }: SplitProps): ReactNode {
  const total = split.met + split.missed;
  return (
    <Group title={title}>
      <Headline figure={percentMet(split)} basis={`of ${formatNumber(total)} ${basis}`} />
      {(['met', 'missed'] as const).map((side) => (
        <BarRow
          key={side}
          label={sides[side].label}
          tone={sides[side].tone}
          value={formatNumber(split[side])}
          share={split[side] / Math.max(1, total)}
          onPress={() =>
            showComplaints(dashboard, { ...resolvedIn(dashboard), ...sides[side].filters })
          }
        />
      ))}
    </Group>
  );
}

export function SlaCard({ dashboard }: ChartProps): ReactNode {
  return (
    <SplitCard
      dashboard={dashboard}
      title="SLA met"
      basis="resolved"
      split={dashboard.sla}
      sides={{
        met: { label: 'In time', tone: 'success', filters: { slaBreached: false } },
        missed: { label: 'Late', tone: 'danger', filters: { slaBreached: true } },
      }}
    />
  );
}

export function FirstTimeFixCard({ dashboard }: ChartProps): ReactNode {
  return (
    <SplitCard
      dashboard={dashboard}
      title="First-time fix"
      basis="resolved with a visit"
      split={dashboard.firstTimeFix}
      sides={{
        met: { label: 'Fixed first time', tone: 'success', filters: { firstTimeFix: true } },
        missed: {
          label: 'Not fixed first time',
          tone: 'warning',
          filters: { firstTimeFix: false },
        },
      }}
    />
  );
}

export function SpeedCard({ dashboard }: ChartProps): ReactNode {
  const { opened, resolved, medianHoursToResolve } = dashboard;
  const most = Math.max(1, opened, resolved);
  return (
    <Group title="Median time to resolve">
      <Headline
        figure={formatHours(medianHoursToResolve)}
        basis={`of ${formatNumber(resolved)} resolved`}
      />
      <BarRow
        label="Opened"
        tone="accent"
        value={formatNumber(opened)}
        share={opened / most}
        onPress={() => showComplaints(dashboard, openedIn(dashboard))}
      />
      <BarRow
        label="Resolved"
        tone="success"
        value={formatNumber(resolved)}
        share={resolved / most}
        onPress={() => showComplaints(dashboard, resolvedIn(dashboard))}
      />
    </Group>
  );
}

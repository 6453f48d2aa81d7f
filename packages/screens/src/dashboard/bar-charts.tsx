import type { ModelFailures } from '@fsc/domain/dashboard/dashboard';
import { counted } from '@fsc/domain/words';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Group, Row } from '../kit/group';
import type { Tone } from '../kit/theme';
import { BarRow } from './bar-row';
import { formatNumber, openedIn, showComplaints, type ChartProps } from './figures';

const tonesOfYoungest: Tone[] = ['accent', 'accent', 'warning'];

export function BacklogChart({ dashboard }: ChartProps): ReactNode {
  const { backlog } = dashboard;
  const most = Math.max(1, ...backlog.map(({ count }) => count));
  const total = sumBy(backlog, ({ count }) => count);
  return (
    <Group
      title="Backlog by age"
      note={`${counted(total, 'complaint')} Open or In-Progress now, whatever the period.`}
    >
      {backlog.map(({ label, count, ...logged }, index) => (
        <BarRow
          key={label}
          label={label}
          value={formatNumber(count)}
          share={count / most}
          tone={tonesOfYoungest[index] ?? 'danger'}
          onPress={() => showComplaints(dashboard, { ...logged, status: ['Open', 'InProgress'] })}
        />
      ))}
    </Group>
  );
}

function perHundredUnits({ complaints, units }: ModelFailures): number {
  return units > 0 ? (100 * complaints) / units : 0;
}

export function ModelChart({ dashboard }: ChartProps): ReactNode {
  const { models } = dashboard;
  const worst = Math.max(...models.map(perHundredUnits)) || 1;
  return (
    <Group title="Failures by model" note="Complaints opened for every 100 units installed.">
      {models.length === 0 && (
        <Row title="No complaints were opened. Try a longer period." colour="neutral" />
      )}
      {models.map((model) => (
        <BarRow
          key={model.modelId}
          label={model.name}
          value={model.units > 0 ? `${formatNumber(perHundredUnits(model))} per 100` : '–'}
          detail={`${counted(model.complaints, 'complaint')} · ${counted(model.units, 'unit')}`}
          share={perHundredUnits(model) / worst}
          tone="accent"
          onPress={() =>
            showComplaints(dashboard, { ...openedIn(dashboard), modelId: model.modelId })
          }
        />
      ))}
    </Group>
  );
}

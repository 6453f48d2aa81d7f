import { statusLabels } from '@fsc/domain/complaints/complaint';
import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { dateKinds, dateLabels, type ComplaintFilters } from '@fsc/domain/search/filters';
import { queueLabels } from '@fsc/domain/search/queues';
import type { Day } from '@fsc/domain/time/calendar';
import { compact, omit } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../kit/icon';
import { Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useCatalogue } from '../session/state';
import { formatDay } from '../time/format';

interface Props {
  filters: ComplaintFilters;
  /** Any complaint that matches. It names the customer or unit, which no catalogue does. */
  example: ComplaintCard | undefined;
  onChange: (filters: ComplaintFilters) => void;
}

type Chip = [label: string, ...removes: (keyof ComplaintFilters)[]];

function rangeInWords(from: Day | undefined, to: Day | undefined): string | undefined {
  if (!from) return to && `up to ${formatDay(to)}`;
  if (!to) return `from ${formatDay(from)}`;
  return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
}

function useChips({ filters, example }: Props): Chip[] {
  const people = useCatalogue('people');
  const regions = useCatalogue('regions');
  const models = useCatalogue('models');
  const { status, queue, assigneeId, regionId, modelId, customerId, unitId } = filters;
  const { slaBreached, firstTimeFix } = filters;

  const chips: (Chip | false | undefined)[] = [
    queue && [queueLabels[queue], 'queue'],
    status && [status.map((each) => statusLabels[each]).join(', '), 'status'],
    !!assigneeId && [people.get(assigneeId)?.name ?? 'One assignee', 'assigneeId'],
    !!regionId && [regions.get(regionId)?.name ?? 'One region', 'regionId'],
    !!modelId && [models.get(modelId)?.name ?? 'One model', 'modelId'],
    !!customerId && [example?.customer.name ?? 'One customer', 'customerId'],
    !!unitId && [example?.unit.serialNo ?? 'One unit', 'unitId'],
    slaBreached !== undefined && [slaBreached ? 'SLA missed' : 'Within SLA', 'slaBreached'],
    firstTimeFix !== undefined && [
      firstTimeFix ? 'Fixed first time' : 'Not fixed first time',
      'firstTimeFix',
    ],
    ...dateKinds.map((kind): Chip | undefined => {
      const range = rangeInWords(filters[`${kind}From`], filters[`${kind}To`]);
      return range ? [`${dateLabels[kind]} ${range}`, `${kind}From`, `${kind}To`] : undefined;
    }),
  ];
  return compact(chips);
}

/** Each filter in force, in words. A tap removes it. */
export function FilterChips(props: Props): ReactNode {
  const backgroundColor = useColours().accentTint;
  return useChips(props).map(([label, ...names]) => (
    <Tap
      key={names.join()}
      aria-label={`Remove filter: ${label}`}
      onPress={() => props.onChange(omit(props.filters, names))}
      style={styles.target}
    >
      <Inline gap="xs" style={[styles.chip, { backgroundColor }]}>
        <Text kind="label" colour="accent">
          {label}
        </Text>
        <Icon glyph={X} colour="accent" size={16} />
      </Inline>
    </Tap>
  ));
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: radius.capsule, outlineOffset: -2 },
  chip: { paddingHorizontal: space.m, paddingVertical: 6, borderRadius: radius.capsule },
});

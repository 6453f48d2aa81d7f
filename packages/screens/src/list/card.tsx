import { categoryLabels, ticketLabel } from '@fsc/domain/complaints/complaint';
import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueBadge, PriorityBadge, StatusBadge } from '../complaint/badges';
import { Column, Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useCatalogue, useUser } from '../session/state';
import { SyncMark } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';

interface Props {
  complaint: ComplaintCard;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

function WhoAndWhen({ complaint }: Pick<Props, 'complaint'>): ReactNode {
  const { assigneeId, dueAt, resolvedAt } = complaint;
  const { moment } = useTimes();
  const isMine = useUser().id === assigneeId;
  const assignee = useCatalogue('people').get(assigneeId ?? '');

  const when = resolvedAt ? `Resolved: ${moment(resolvedAt)}` : `Due: ${moment(dueAt)}`;
  const who = assigneeId ? assignee?.name : 'Waiting for assignment';
  return <Detail>{who && !isMine ? `${when} · ${who}` : when}</Detail>;
}

export const Card = memo(function Card({ complaint, isSelected, onOpen }: Props): ReactNode {
  const { surface, accent } = useColours();
  const model = useCatalogue('models').get(complaint.unit.modelId);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: surface, borderColor: isSelected ? accent : surface },
      ]}
    >
      <Tap aria-current={isSelected} onPress={() => onOpen(complaint.id)} style={styles.summary}>
        <Inline>
          <Text kind="label" colour="neutral" style={styles.ticket}>
            {ticketLabel(complaint)}
          </Text>
          <PriorityBadge priority={complaint.priority} />
          <StatusBadge status={complaint.status} />
        </Inline>
        <Column gap="none">
          <Text kind="heading" numberOfLines={2}>
            {complaint.customer.name}
          </Text>
          <Text kind="detail" numberOfLines={2}>
            {categoryLabels[complaint.category]} · {model?.name}
          </Text>
        </Column>
        <Inline wrap>
          <DueBadge complaint={complaint} />
          <WhoAndWhen complaint={complaint} />
          <SyncMark id={complaint.id} />
        </Inline>
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.group, borderWidth: 2, marginBottom: space.s },
  summary: { gap: space.xs, paddingHorizontal: 14, paddingVertical: space.m },
  ticket: { flex: 1 },
});

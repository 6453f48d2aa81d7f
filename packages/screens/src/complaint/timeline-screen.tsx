import { actionLabels } from '@fsc/domain/audit/actions';
import type { TimelineEntry } from '@fsc/domain/audit/timeline';
import { statusLabels } from '@fsc/domain/complaints/complaint';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cell, Group } from '../kit/group';
import { Column } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';
import { captionOf, useComplaint, useNameOf } from './context';

function headlineOf({ action, fromStatus, toStatus }: TimelineEntry): string {
  if (!fromStatus || !toStatus) return actionLabels[action];
  return `${statusLabels[fromStatus]} to ${statusLabels[toStatus]}`;
}

interface EventProps {
  entry: TimelineEntry;
  isPending: boolean;
  isLast: boolean;
}

function Event({ entry, isPending, isLast }: EventProps): ReactNode {
  const { text, outline, line } = useColours();
  const byline = `${useNameOf()(entry.actorId)} · ${useTimes().moment(entry.at)}`;
  return (
    <View style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: entry.toStatus ? text : outline }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: line }]} />}
      </View>
      <Column gap="none" grow style={!isLast && styles.words}>
        <Text kind="strong">{headlineOf(entry)}</Text>
        {entry.detail ? <Text>{entry.detail}</Text> : null}
        <Detail>{isPending ? `${byline} · pending sync` : byline}</Detail>
      </Column>
    </View>
  );
}

export function TimelineScreen(): ReactNode {
  const complaint = useComplaint();
  const { audit, auditCount } = complaint;
  return (
    <Screen title="Audit timeline" subtitle={captionOf(complaint)}>
      <Group note="Events are chained by hash, so a later change to any of them can be detected.">
        <Cell gap="xs">
          {audit.map((entry, index) => (
            <Event
              key={index}
              entry={entry}
              isPending={index >= auditCount}
              isLast={index === audit.length - 1}
            />
          ))}
        </Cell>
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center', gap: space.s, paddingTop: 7 },
  dot: { width: 10, height: 10, borderRadius: radius.capsule },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: space.m },
});

import { readingOf, workLogLabels, type WorkLog } from '@fsc/domain/work-logs/work-log';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Cell, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { ShowMore } from '../kit/show-more';
import { EmptyState } from '../kit/states';
import { Detail, Text } from '../kit/text';
import { SyncMark } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';

const Entry = memo(function Entry({ log, author }: { log: WorkLog; author: string }): ReactNode {
  const { moment } = useTimes();
  return (
    <Cell gap="xs">
      <Inline wrap>
        <Badge
          label={workLogLabels[log.type]}
          tone={log.type === 'resolution' ? 'success' : 'neutral'}
        />
        {log.pass !== null && (
          <Badge label={log.pass ? 'Pass' : 'Fail'} tone={log.pass ? 'success' : 'danger'} />
        )}
        <SyncMark id={log.id} />
      </Inline>
      {log.type === 'test' && <Text kind="strong">{readingOf(log)}</Text>}
      {log.text ? <Text selectable>{log.text}</Text> : null}
      <Detail>
        {author} · {moment(log.createdAt)}
      </Detail>
    </Cell>
  );
});

export function WorkLogTab(): ReactNode {
  const { id, workLogs } = useComplaint();
  const nameOf = useNameOf();
  const addButton = useMay() && (
    <Button label="Add entry" icon={Plus} onPress={() => router.push(`/complaints/${id}/log`)} />
  );

  if (workLogs.length === 0) {
    return (
      <EmptyState
        icon={NotebookPen}
        title="No work logged yet"
        text="Notes, diagnoses, test results and the resolution go here."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      {addButton}
      <Group>
        <ShowMore items={workLogs.toReversed()}>
          {(log) => <Entry key={log.id} log={log} author={nameOf(log.authorId)} />}
        </ShowMore>
      </Group>
    </>
  );
}

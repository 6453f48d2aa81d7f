import type { OutboxEntry } from '@fsc/client/outbox/entry';
import type { ReactNode } from 'react';
import { captionOf } from '../complaint/context';
import { Cell } from '../kit/group';
import { Column } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { useCachedComplaint } from '../session/state';
import { useTimes } from '../time/use-times';

interface Props extends Pick<OutboxEntry, 'complaintId' | 'at'> {
  title: string;
  children: ReactNode;
}

export function UnsentCell({ title, complaintId, at, children }: Props): ReactNode {
  const complaint = useCachedComplaint(complaintId ?? '');
  const when = useTimes().moment(at);
  return (
    <Cell>
      <Column gap="none">
        <Text kind="strong">{title}</Text>
        <Detail>{complaint ? `${captionOf(complaint)} · ${when}` : when}</Detail>
      </Column>
      {children}
    </Cell>
  );
}

import { mayManage } from '@fsc/domain/access/permissions';
import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useComplaint, useMay } from '../complaint/context';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { Cell, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { Confirm } from '../kit/sheet';
import { useSession } from '../session/context';
import { HeldItem } from './held-item';

const HELD = {
  title: 'Held work',
  note: 'Sent by someone who no longer has this complaint. It counts once a supervisor accepts it, with its own author and time.',
};
const LATE = {
  title: 'Late work',
  note: 'Not accepted before Close, so it is kept to read and is no part of the complaint.',
};

/** A complaint's held work, which its supervisors accept or dismiss. */
export function HeldWorkSection(): ReactNode {
  const session = useSession();
  const { id: complaintId, status } = useComplaint();
  const mayDecide = useMay(mayManage);
  const [dismissing, setDismissing] = useState<HeldWorkDocument[]>();
  const held = useAtomValue(session.heldWork).filter(
    (work) => work.complaintId === complaintId && work.state === 'held',
  );
  if (held.length === 0) return null;
  const isSeveral = held.length > 1;

  function settle(verdict: 'accept' | 'dismiss', chosen: HeldWorkDocument[]): Promise<boolean> {
    return report(
      session.settleHeldWork(verdict, { complaintId, ids: chosen.map(({ id }) => id) }),
    );
  }

  return (
    <Group {...(status === 'Closed' ? LATE : HELD)}>
      {held.map((work) => (
        <HeldItem
          key={work.id}
          work={work}
          source={work.authorName}
          onDismiss={mayDecide && isSeveral ? () => setDismissing([work]) : undefined}
        />
      ))}
      {mayDecide && (
        <Cell>
          <Inline wrap>
            <Button
              label={isSeveral ? 'Accept all' : 'Accept'}
              onPress={() => settle('accept', held)}
            />
            <Button
              label={isSeveral ? 'Dismiss all' : 'Dismiss'}
              look="plain"
              tone="danger"
              onPress={() => setDismissing(held)}
            />
          </Inline>
        </Cell>
      )}
      {dismissing && (
        <Confirm
          title="Dismiss this work?"
          text="It will never join the complaint. Its author will see that it was dismissed."
          action="Dismiss for good"
          onConfirm={() => settle('dismiss', dismissing)}
          onClose={() => setDismissing(undefined)}
        />
      )}
    </Group>
  );
}

import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { HeldItem } from './held-item';

function standingOf({ state, isLate }: HeldWorkDocument): ComponentProps<typeof Badge> {
  if (state === 'dismissed') return { label: 'Dismissed by a supervisor' };
  if (isLate) return { label: 'Closed: kept as late work' };
  return { label: 'Waiting for a supervisor', tone: 'warning' };
}

/** What became of the work that this user sent after losing its complaint. */
export function OwnHeldWork(): ReactNode {
  const user = useUser();
  const own = useAtomValue(useSession().heldWork).filter(({ authorId }) => authorId === user.id);
  if (own.length === 0) return null;

  return (
    <Group
      title="Held work"
      note="This is safe on the server. It arrived after the complaint was reassigned or closed, so it is not part of the complaint."
    >
      {own.map((work) => (
        <HeldItem key={work.id} work={work} source={work.ticketNo}>
          <Inline>
            <Badge {...standingOf(work)} />
          </Inline>
        </HeldItem>
      ))}
    </Group>
  );
}

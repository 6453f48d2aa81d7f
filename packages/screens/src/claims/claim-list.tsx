import type { ClaimStatus } from '@fsc/domain/claims/claim';
import type { ClaimCard, ClaimFilters, ClaimPage } from '@fsc/domain/claims/queue';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { usePathname } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { NotReadYet } from '../session/not-read-yet';
import { useServerRead } from '../session/use-server-read';
import { openFromList } from '../shell/split-layout';
import { useTimes } from '../time/use-times';

const whenEmpty: Record<ClaimStatus, string> = {
  'to-claim': 'A unit that is swapped under warranty appears here by itself.',
  submitted: 'Send a claim’s pack to the manufacturer, then mark the claim Submitted.',
  accepted: 'Mark a claim Accepted when the manufacturer agrees to it.',
  rejected: 'Mark a claim Rejected when the manufacturer turns it down.',
};

function ClaimRow({ claim }: { claim: ClaimCard }): ReactNode {
  const { date } = useTimes();
  const lines = [
    `${claim.oldSerial} · swapped ${date(claim.swappedAt)}`,
    `${claim.ticketNo} · ${claim.customerName}`,
    compact([claim.reference, claim.unitReturned && 'Unit sent back']).join(' · '),
  ];
  return (
    <Row
      title={claim.modelName}
      detail={compact(lines).join('\n')}
      isCurrent={usePathname() === `/claims/${claim.id}`}
      onPress={() => openFromList('/claims', claim.id)}
    />
  );
}

/** One page of the queue by manufacturer, followed by the next once that is asked for. */
export function ClaimList(filters: ClaimFilters): ReactNode {
  const query = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const read = useServerRead<ClaimPage>(`/api/claims?${query.join('&')}`);
  const [wantsMore, setWantsMore] = useState(false);
  if (!read.data) return <NotReadYet read={read} />;

  const { items, next } = read.data;
  if (items.length === 0 && !filters.after) {
    return (
      <EmptyState icon={ShieldCheck} title="No claims here" text={whenEmpty[filters.status]} />
    );
  }
  const makers = sortBy(
    uniqBy(items, (claim) => claim.manufacturer),
    ['manufacturer'],
  );
  return (
    <>
      {makers.map(({ manufacturer }) => (
        <Group key={manufacturer} title={manufacturer}>
          {items
            .filter((claim) => claim.manufacturer === manufacturer)
            .map((claim) => (
              <ClaimRow key={claim.id} claim={claim} />
            ))}
        </Group>
      ))}
      {next !== null && wantsMore && <ClaimList {...filters} after={next} />}
      {next !== null && !wantsMore && (
        <Button label="Show more" onPress={() => setWantsMore(true)} />
      )}
    </>
  );
}

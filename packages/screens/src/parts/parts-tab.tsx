import { mayCarryOut } from '@fsc/domain/access/permissions';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ClaimAdvice } from '../claims/claim-advice';
import { useComplaint, useMay } from '../complaint/context';
import { Button } from '../kit/button';
import { Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { ReplacementEntry } from '../replacements/replacement-entry';
import { RequestEntry } from './request-entry';

function AddButtons(): ReactNode {
  const { id } = useComplaint();
  const maySwap = useMay(mayCarryOut);
  if (!useMay()) return null;
  return (
    <Inline wrap>
      <Button
        label="Request a part"
        icon={Plus}
        grow
        onPress={() => router.push(`/complaints/${id}/parts/new`)}
      />
      {maySwap && (
        <Button
          label="Record replacement"
          icon={ArrowLeftRight}
          grow
          onPress={() => router.push(`/complaints/${id}/replacements/new`)}
        />
      )}
    </Inline>
  );
}

export function PartsTab(): ReactNode {
  const { partRequests, replacements } = useComplaint();

  if (partRequests.length === 0 && replacements.length === 0) {
    return (
      <EmptyState
        icon={Package}
        title="No parts or replacements"
        text="A fan or a fuse is a part request. Swapping the whole unit is a replacement."
      >
        <AddButtons />
      </EmptyState>
    );
  }
  return (
    <>
      <ClaimAdvice />
      <AddButtons />
      {partRequests.length > 0 && (
        <Group title="Part requests">
          {partRequests.toReversed().map((request) => (
            <RequestEntry key={request.id} request={request} />
          ))}
        </Group>
      )}
      {replacements.length > 0 && (
        <Group title="Replacements">
          {replacements.toReversed().map((swap) => (
            <ReplacementEntry key={swap.id} swap={swap} />
          ))}
        </Group>
      )}
    </>
  );
}

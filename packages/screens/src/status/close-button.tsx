import { isLive } from '@fsc/domain/parts/part-request';
import { compact } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { Confirm } from '../kit/sheet';
import { useSession } from '../session/context';
import { useChangeStatus } from './use-change-status';

/** What Close would cut short, in sentences. */
function useLooseEnds(): string[] {
  const { id, evidence, partRequests } = useComplaint();
  const heldWork = useAtomValue(useSession().heldWork);
  const missing = evidence.filter(({ uploadState }) => uploadState !== 'done').length;

  return compact([
    heldWork.some(({ complaintId, state }) => complaintId === id && state === 'held') &&
      'Held work is waiting. It cannot be accepted after you close.',
    partRequests.some(isLive) && 'Part requests that are not marked installed will be cancelled.',
    missing > 0 &&
      `${missing} of ${evidence.length} photos and videos are still on a phone. They can finish uploading after you close.`,
  ]);
}

/** Closes the complaint, after a warning if anything on it is unfinished. */
export function CloseButton({ label, look }: { label: string; look?: 'main' }): ReactNode {
  const looseEnds = useLooseEnds();
  const changeStatus = useChangeStatus();
  const [isWarning, setWarning] = useState(false);
  const close = (): Promise<boolean> => report(changeStatus('Closed'));

  return (
    <>
      <Button
        label={label}
        look={look}
        onPress={looseEnds.length > 0 ? () => setWarning(true) : close}
      />
      {isWarning && (
        <Confirm
          title="Some things are unfinished"
          text={looseEnds.join('\n\n')}
          action="Close anyway"
          tone="accent"
          onConfirm={close}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}

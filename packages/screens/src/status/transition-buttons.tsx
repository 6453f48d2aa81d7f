import { transitionsFor, type Transition } from '@fsc/domain/status/transitions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { Confirm } from '../kit/sheet';
import { useUser } from '../session/state';
import { useChangeStatus } from './use-change-status';

export function TransitionButtons(): ReactNode {
  const complaint = useComplaint();
  const transitions = transitionsFor(useUser(), complaint);
  const changeStatus = useChangeStatus();
  const [isWarning, setWarning] = useState(false);
  const missing = complaint.evidence.filter(({ uploadState }) => uploadState !== 'done').length;

  async function press({ name, to }: Transition): Promise<void> {
    if (name === 'Reopen') router.push(`/complaints/${complaint.id}/reopen`);
    else if (name === 'Close' && missing > 0) setWarning(true);
    else await report(changeStatus(to));
  }

  return (
    <>
      {transitions.map((transition) => (
        <Button key={transition.name} label={transition.name} onPress={() => press(transition)} />
      ))}
      {isWarning && (
        <Confirm
          title="Some evidence has not arrived"
          text={`${missing} of ${complaint.evidence.length} photos and videos are still on a phone. They can finish uploading after you close.`}
          action="Close anyway"
          tone="accent"
          onConfirm={() => report(changeStatus('Closed'))}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}

import { transitionsFor, type Transition } from '@fsc/domain/status/transitions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { useUser } from '../session/state';
import { CloseButton } from './close-button';
import { useChangeStatus } from './use-change-status';

export function TransitionButtons(): ReactNode {
  const complaint = useComplaint();
  const transitions = transitionsFor(useUser(), complaint);
  const changeStatus = useChangeStatus();

  async function press({ name, to }: Transition): Promise<void> {
    if (name === 'Reopen') router.push(`/complaints/${complaint.id}/reopen`);
    else await report(changeStatus(to));
  }

  return transitions.map((transition) => {
    const { name } = transition;
    if (name === 'Close') return <CloseButton key={name} label={name} />;
    return <Button key={name} label={name} onPress={() => press(transition)} />;
  });
}

import { nextStepLabels, type NextStep } from '@fsc/domain/complaints/next-step';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { useChangeStatus } from '../status/use-change-status';
import { useCheckIn } from '../visits/use-check-in';
import { useComplaint } from './context';

/** The one large button of the detail screen, which walks a job from assignment to Resolve. */
export function NextStepButton({ step }: { step: NextStep }): ReactNode {
  const { id } = useComplaint();
  const checkIn = useCheckIn();
  const changeStatus = useChangeStatus();

  const open = (screen: string) => (): void => router.push(`/complaints/${id}/${screen}`);
  const resolve = (): Promise<boolean> => report(changeStatus('Resolved'));
  const actions: Record<NextStep, () => unknown> = {
    assign: open('assign'),
    checkInAndStart: () => checkIn({ starts: true }),
    start: () => report(changeStatus('InProgress')),
    checkIn: () => checkIn(),
    takePhoto: open('capture?tag=repair'),
    workDone: open('work-done'),
    signOff: open('sign-off'),
    resolveAndCheckOut: resolve,
    resolve,
    decideParts: () => router.setParams({ tab: 'parts' }),
  };
  return <Button label={nextStepLabels[step]} look="main" onPress={actions[step]} />;
}

import { refuse } from '@fsc/domain/refusals';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { Screen, type ScreenProps } from './screen';

const advice = {
  'not-permitted': 'Ask a supervisor for what you need.',
  'complaint-closed': 'If the fault is back, log a new complaint.',
};

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'back'> {
  why?: keyof typeof advice;
}

/** Stands in for a screen that was reached by its address, and that this user cannot use. */
export function RefusedScreen({ why = 'not-permitted', ...screen }: Props): ReactNode {
  return (
    <Screen {...screen}>
      <EmptyState icon={Lock} title={refuse(why).detail} text={advice[why]} />
    </Screen>
  );
}

import type { Refusal } from '@fsc/domain/refusals';
import { toast } from 'sonner-native';

/** For a button with no form: shows a refusal as a toast, and tells whether the action was saved. */
export async function report(action: Promise<Refusal | undefined>): Promise<boolean> {
  const refusal = await action;
  if (refusal) toast.error(refusal.detail);
  return !refusal;
}

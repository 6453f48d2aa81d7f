import type { Refusal } from '@fsc/domain/refusals';
import { showToast } from '../kit/show-toast';

/** For a button with no form: shows a refusal as a toast, and tells whether the action was saved. */
export async function report(action: Promise<Refusal | undefined>): Promise<boolean> {
  const refusal = await action;
  if (refusal) showToast('error', refusal.detail);
  return !refusal;
}

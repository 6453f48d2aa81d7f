import { newPhoto, newSwap } from './field-work';

/** Swaps a complaint's unit over HTTP, citing a photo that is still on its way. */
export async function swapUnit(caller, complaintId: string, newSerial: string) {
  const photo = newPhoto(complaintId);
  await caller.command('addEvidence', photo);
  const swap = newSwap(photo, (await caller.complaint(complaintId)).unit.serialNo, newSerial);
  const { status, body } = await caller.command('recordReplacement', swap);
  if (status !== 200) throw new Error(body.detail);
  return { id: swap.id, complaintId };
}

import type { Status } from '@fsc/domain/complaints/complaint';
import type { Refusal } from '@fsc/domain/refusals';
import { useComplaint } from '../complaint/context';
import { useSession } from '../session/context';

/** Moves the complaint on from the status and reopen count that are on screen. */
export function useChangeStatus(): (to: Status, note?: string) => Promise<Refusal | undefined> {
  const { submit } = useSession();
  const { id, status, reopenCount } = useComplaint();
  return (to, note) =>
    submit('changeStatus', { complaintId: id, from: status, to, note, reopenCount });
}

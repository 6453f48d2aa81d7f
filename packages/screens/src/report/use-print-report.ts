import { refuse, type Refusal } from '@fsc/domain/refusals';
import { reportTitle, serviceReport } from '@fsc/domain/report/service-report';
import { gatherPictures } from '@fsc/domain/report/source';
import { useAtomValue } from 'jotai';
import { useComplaint } from '../complaint/context';
import { useDevice } from '../device/context';
import { useSession } from '../session/context';
import { useCatalogue, useOrganisation, useUser } from '../session/state';

/** Prints the open complaint's service report from what the device holds. */
export function usePrintReport(): () => Promise<Refusal | undefined> {
  const { print } = useDevice();
  const session = useSession();
  const user = useUser();
  const complaint = useComplaint();
  const organisation = useOrganisation();
  const models = useCatalogue('models');
  const parts = useCatalogue('parts');
  const unsent = useAtomValue(session.unsent);

  async function printReport(): Promise<undefined> {
    const html = serviceReport({
      // The server names only the people whose work it has received.
      complaint: { ...complaint, people: { ...complaint.people, [user.id]: user.name } },
      organisation,
      models,
      parts,
      pictures: await gatherPictures(complaint, session.media.picture),
      isSynced: !unsent.some(({ complaintId }) => complaintId === complaint.id),
      madeAt: session.now(),
    });
    await print({ html, title: reportTitle(complaint) });
  }

  return () => printReport().catch(() => refuse('print-failed'));
}

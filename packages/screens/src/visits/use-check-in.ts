import { checkInNow, finishInterruptedCheckIns } from '@fsc/client/visits/check-in';
import { NO_GPS, visitArrivedFor } from '@fsc/domain/visits/visit';
import { useEffect } from 'react';
import { useComplaint } from '../complaint/context';
import { useDevice } from '../device/context';
import { report } from '../forms/report';
import { showToast } from '../kit/show-toast';
import { useLocate } from '../places/use-locate';
import { useSession } from '../session/context';
import { useOrganisation, useUser } from '../session/state';

interface Options {
  /** Left out, it is the visit that is due, or else an unplanned one. */
  visitId?: string;
  starts?: boolean;
}

export function useCheckIn(): (options?: Options) => Promise<void> {
  const session = useSession();
  const user = useUser();
  const { timeZone } = useOrganisation();
  const { id: complaintId, visits } = useComplaint();
  const { newId } = useDevice().platform;
  const locate = useLocate();

  return async ({ visitId, starts = false } = {}) => {
    const due = visitArrivedFor(user, visits, session.now(), timeZone);
    const tap = { complaintId, visitId: visitId ?? due?.id ?? newId(), starts };
    const fix = locate();
    const isSaved = await report(checkInNow(session, tap, fix));
    if (isSaved && !(await fix)) showToast('warning', `Checked in with ${NO_GPS}`);
  };
}

/** At launch, queues any check-in that was still waiting for its fix when the app was killed. */
export function useInterruptedCheckIns(): void {
  const session = useSession();
  useEffect(() => {
    void finishInterruptedCheckIns(session).then((refusals) => {
      for (const { detail } of refusals)
        showToast('error', `Your last check-in was not saved. ${detail}`);
    });
  }, [session]);
}

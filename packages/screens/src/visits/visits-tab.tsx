import { nextStepFor } from '@fsc/domain/complaints/next-step';
import {
  isUnderway,
  upcomingVisits,
  visitArrivedFor,
  visitUnderwayBy,
  type Visit,
} from '@fsc/domain/visits/visit';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useComplaint, useMay } from '../complaint/context';
import { Button } from '../kit/button';
import { Fact, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { space } from '../kit/theme';
import { useUser } from '../session/state';
import { useTimes } from '../time/use-times';
import { useCheckIn } from './use-check-in';
import { VisitEntry } from './visit-entry';
import { VisitHistory } from './visit-history';

function useIsOnSite(): boolean {
  return visitUnderwayBy(useUser(), useComplaint().visits) !== undefined;
}

function VisitButtons({ visit }: { visit: Visit }): ReactNode {
  const checkIn = useCheckIn();
  const { now, timeZone } = useTimes();
  // The plain check-in starts the visit that is due, so only the others need a button of their own.
  const isDue = visit === visitArrivedFor(useUser(), useComplaint().visits, now, timeZone);
  const offersCheckIn = !useIsOnSite() && !isDue;
  const open = (form: string) => (): void =>
    router.push(`/complaints/${visit.complaintId}/visits/${visit.id}/${form}`);

  return (
    <Inline wrap style={styles.buttons}>
      {isUnderway(visit) ? (
        <Button label="Check out" grow onPress={open('check-out')} />
      ) : (
        <>
          {offersCheckIn && (
            <Button label="Check in now" grow onPress={() => checkIn({ visitId: visit.id })} />
          )}
          <Button label="Move" grow onPress={open('move')} />
          <Button label="Cancel" grow tone="danger" onPress={open('cancel')} />
        </>
      )}
    </Inline>
  );
}

function TabButtons(): ReactNode {
  const complaint = useComplaint();
  const checkIn = useCheckIn();
  const isMainButtonCheckIn = nextStepFor(useUser(), complaint)?.startsWith('checkIn');
  const offersCheckIn = !useIsOnSite() && !isMainButtonCheckIn;
  return (
    <Inline wrap>
      <Button
        label="Plan a visit"
        icon={CalendarPlus}
        grow
        onPress={() => router.push(`/complaints/${complaint.id}/visits/new`)}
      />
      {offersCheckIn && (
        <Button label="Check in" icon={MapPinCheck} grow onPress={() => checkIn()} />
      )}
    </Inline>
  );
}

export function VisitsTab(): ReactNode {
  const { visits, nextAction } = useComplaint();
  const mayWork = useMay();
  const current = [...visits.filter(isUnderway), ...upcomingVisits(visits)];

  if (visits.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title="No visits yet"
        text={mayWork ? 'Plan one, or just check in on arrival.' : undefined}
      >
        {mayWork && <TabButtons />}
      </EmptyState>
    );
  }
  return (
    <>
      {mayWork && <TabButtons />}
      {current.length > 0 && (
        <Group title="Now and next">
          {current.map((visit) => (
            <VisitEntry key={visit.id} visit={visit}>
              {mayWork && <VisitButtons visit={visit} />}
            </VisitEntry>
          ))}
          {nextAction ? <Fact label="Next step" value={nextAction} /> : null}
        </Group>
      )}
      <VisitHistory />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: space.xs } });

import { siteOf } from '@fsc/domain/complaints/document';
import { metresBetween, positionOf } from '@fsc/domain/places/position';
import type { Instant } from '@fsc/domain/time/calendar';
import { NO_GPS, type Visit } from '@fsc/domain/visits/visit';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useComplaint, useNameOf } from '../complaint/context';
import { Badge } from '../kit/badge';
import { Cell } from '../kit/group';
import { Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import type { Tone } from '../kit/theme';
import { formatDistance, formatPosition } from '../places/format';
import { SyncMark } from '../sync/sync-mark';
import { formatDuration } from '../time/format';
import { useTimes, type Times } from '../time/use-times';

/** Closer than a phone's GPS can tell. */
const AT_SITE_METRES = 15;

function stateOf(visit: Visit, isResolved: boolean, now: Instant): { label: string; tone: Tone } {
  if (visit.checkOutAt) return { label: 'Finished', tone: 'success' };
  if (visit.checkInAt && isResolved) return { label: 'Not checked out', tone: 'neutral' };
  if (visit.checkInAt) return { label: 'On site', tone: 'active' };
  if (visit.cancelReason) return { label: 'Cancelled', tone: 'neutral' };
  if (visit.plannedAt >= now) return { label: 'Planned', tone: 'neutral' };
  return isResolved
    ? { label: 'Not needed', tone: 'neutral' }
    : { label: 'Overdue', tone: 'warning' };
}

function timeOf({ plannedAt, checkInAt, checkOutAt }: Visit, times: Times): string {
  const { moment, clock, date } = times;
  if (!checkInAt || !checkOutAt) return moment(checkInAt ?? plannedAt);
  const isSameDay = date(checkInAt) === date(checkOutAt);
  return `${moment(checkInAt)} to ${isSameDay ? clock(checkOutAt) : moment(checkOutAt)}`;
}

function distanceOf(metres: number | null): string {
  if (metres === null) return 'Checked in';
  return metres < AT_SITE_METRES
    ? 'Checked in at the site'
    : `Checked in ${formatDistance(metres)} from the site`;
}

/** One visit, as a cell of a group. Its children are its buttons. */
export function VisitEntry({ visit, children }: { visit: Visit; children?: ReactNode }): ReactNode {
  const complaint = useComplaint();
  const nameOf = useNameOf();
  const times = useTimes();
  const { checkInAt, checkOutAt } = visit;
  const position = positionOf({ lat: visit.checkInLat, lng: visit.checkInLng });
  const words = visit.outcome ?? visit.cancelReason;
  const stay =
    checkInAt && checkOutAt && formatDuration(Date.parse(checkOutAt) - Date.parse(checkInAt));

  return (
    <Cell gap="xs">
      <Inline wrap>
        <Badge {...stateOf(visit, complaint.resolvedAt !== null, times.now)} />
        {checkInAt && !position ? <Badge label={NO_GPS} tone="warning" icon={LocateOff} /> : null}
        <SyncMark id={visit.id} />
      </Inline>
      <Text kind="strong">{timeOf(visit, times)}</Text>
      {words ? <Text selectable>{words}</Text> : null}
      <Detail>
        {nameOf(visit.technicianId)}
        {stay ? ` · ${stay} on site` : ''}
      </Detail>
      {position && (
        <Detail selectable>
          {distanceOf(metresBetween(position, siteOf(complaint).customer))} (
          {formatPosition(position)})
        </Detail>
      )}
      {children}
    </Cell>
  );
}

import { deviceTimeWords, warrantyByDeviceTime } from '../audit/device-time';
import { isStanding } from '../replacements/replacement';
import { warrantyLabel } from '../replacements/verdict';
import { NO_GPS, type Visit } from '../visits/visit';
import { readingOf, workLogLabels } from '../work-logs/work-log';
import { aside, flag, listing, typed } from './blocks';
import type { Content } from './html';
import { when, who, type ReportSource } from './source';

function placeOf({ checkInLat: lat, checkInLng: lng }: Visit): Content {
  return lat === null || lng === null ? flag(NO_GPS) : `GPS ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function visitsSection(source: ReportSource): Content {
  const rows = source.complaint.visits.flatMap((visit) => {
    if (!visit.checkInAt) return [];
    const row = [
      [when(source, visit.checkInAt), aside(placeOf(visit))],
      visit.checkOutAt ? when(source, visit.checkOutAt) : 'Not checked out',
      typed(who(source, visit.technicianId)),
      typed(visit.outcome),
    ];
    return [row];
  });
  return listing('Visits', { Arrived: 22, Left: 22, Technician: 18, Outcome: 38 }, rows);
}

/** Notes are the team's own, so they stay out of a page that goes to the customer. */
export function findingsSection(source: ReportSource): Content {
  const rows = source.complaint.workLogs
    .filter(({ type }) => type === 'diagnosis' || type === 'resolution')
    .map((log) => [
      workLogLabels[log.type],
      typed(log.text),
      [when(source, log.createdAt), aside(typed(who(source, log.authorId)))],
    ]);
  return listing('Diagnosis and work done', { Entry: 22, Details: 56, Recorded: 22 }, rows);
}

export function testsSection(source: ReportSource): Content {
  const rows = source.complaint.workLogs
    .filter(({ type }) => type === 'test')
    .map((log) => [
      log.pass ? 'Pass' : flag('Fail'),
      [typed(readingOf(log)), aside(typed(log.text))],
      when(source, log.createdAt),
    ]);
  return listing('Tests', { Result: 22, Reading: 56, Recorded: 22 }, rows);
}

export function partsSection({ complaint, parts }: ReportSource): Content {
  const rows = complaint.partRequests
    .filter(({ status }) => status === 'installed')
    .map(({ partId, qty, assignedSerial }) => [
      typed(parts.get(partId)?.code),
      [typed(parts.get(partId)?.name), aside(assignedSerial && `Serial ${assignedSerial}`)],
      qty,
    ]);
  return listing('Parts fitted', { Code: 22, Part: 56, Quantity: 22 }, rows);
}

export function swapsSection(source: ReportSource): Content {
  const rows = source.complaint.replacements.filter(isStanding).map((swap) => {
    const times = warrantyByDeviceTime(swap, source.organisation.timeZone);
    const proviso = times && deviceTimeWords(times, (instant) => when(source, instant));
    return [
      swap.oldSerial,
      swap.newSerial,
      [warrantyLabel(swap), aside(proviso)],
      when(source, swap.createdAt),
    ];
  });
  const columns = { 'Serial removed': 22, 'Serial fitted': 22, Warranty: 34, Replaced: 22 };
  return listing('Unit replaced', columns, rows);
}

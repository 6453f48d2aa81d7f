import type { ComplaintFile } from '../complaints/document';
import { isStanding } from '../replacements/replacement';
import { readingOf, type WorkLog } from '../work-logs/work-log';

export const LONGEST_SUMMARY = 20_000;

function workDone(resolution: string): string {
  return `Work done: ${resolution}`;
}

/** Notes are the team's own, so the customer is not asked to sign for them. */
function linesFor(log: WorkLog): string[] {
  switch (log.type) {
    case 'note':
      return [];
    case 'diagnosis':
      return [`Found: ${log.text}`];
    case 'test':
      return [`Tested: ${readingOf(log)} (${log.pass ? 'pass' : 'fail'})`];
    case 'resolution':
      return [workDone(log.text)];
  }
}

/** What the customer reads and signs for. */
export function workSummary(
  complaint: ComplaintFile,
  partName: (id: string) => string,
  resolutionToLog?: string,
): string {
  const lines = [
    `Reported: ${complaint.description}`,
    ...complaint.workLogs.flatMap(linesFor),
    ...(resolutionToLog ? [workDone(resolutionToLog)] : []),
    ...complaint.partRequests
      .filter(({ status }) => status === 'installed')
      .map(({ partId, qty }) => `Part fitted: ${qty} × ${partName(partId)}`),
    ...complaint.replacements
      .filter(isStanding)
      .map(({ oldSerial, newSerial }) => `Unit replaced: ${oldSerial} with ${newSerial}`),
  ];
  const characters = Array.from(lines.join('\n'));
  if (characters.length <= LONGEST_SUMMARY) return characters.join('');
  return `…${characters.slice(1 - LONGEST_SUMMARY).join('')}`;
}

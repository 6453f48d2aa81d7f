import { warrantyByDeviceTime } from '@fsc/domain/audit/device-time';
import type { ClaimCard } from '@fsc/domain/claims/queue';
import { siteOf } from '@fsc/domain/complaints/document';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import type { ReportSource } from '@fsc/domain/report/source';
import { readingOf } from '@fsc/domain/work-logs/work-log';
import { pick } from 'es-toolkit';

export const PACK_README = `WARRANTY CLAIM PACK

  report.html    The service report. Open it in a browser to read or print it.
  claim.json     Both serials, the dates, the diagnosis, the readings and a list of the evidence.
  evidence/      The photos and videos as they were captured, numbered as in the report.
  signatures/    Each signature taken on the job.
  audit/         The complaint's audit chain, one event in each file.
  SHA256SUMS     The SHA-256 of every other file. For evidence, signatures and audit events this is
                 the hash recorded at the time, not one taken when the pack was made.

CHECKING IT

Run these in this folder. On macOS, write "shasum -a 256" for "sha256sum".

1. No file was changed or lost. Every line should end in OK.

    sha256sum -c SHA256SUMS

2. The chain is whole. An event's hash is the SHA-256 of its file, and each event holds the hash of
   the one before. This should print one hash only: the one at the foot of the report.

    previous=null
    for event in audit/*.json; do
      grep -q "\\"previousHash\\":$previous" "$event" || echo "BROKEN at $event"
      previous=\\"$(sha256sum "$event" | cut -c1-64)\\"
    done
    echo $previous | tr -d '"'

3. Each photo, video and signature is one that the chain recorded. This should print nothing.

    grep -E ' (evidence|signatures)/' SHA256SUMS | while read hash file; do
      grep -q "\\"sha256\\":\\"$hash" audit/*.json || echo "NOT IN THE CHAIN: $file"
    done

If you hold an earlier report of this job, its hash should be in SHA256SUMS beside the event that it
names. Then nothing up to that event has changed since that report was made.
`;

/** Where an item goes in the pack. Its number is the one under its picture in the report. */
export function evidencePath({ tag, mediaType }: Evidence, index: number): string {
  const number = String(index + 1).padStart(2, '0');
  return `evidence/${number}-${tag}.${mediaTypes[mediaType].extension}`;
}

/** What a manufacturer's claim form asks for, to copy from or to read by program. */
export function claimFacts(claim: ClaimCard, { complaint, organisation }: ReportSource): string {
  const swap = complaint.replacements.find(({ id }) => id === claim.id);
  const { workLogs, evidence } = complaint;
  const facts = {
    organisation: organisation.name,
    ...pick(claim, [
      'ticketNo',
      'manufacturer',
      'modelName',
      'reference',
      'oldSerial',
      'newSerial',
    ]),
    installDate: siteOf(complaint).unit.installDate,
    warrantyEnd: swap?.warrantyEnd,
    timeZone: organisation.timeZone,
    reportedAt: complaint.createdAt,
    swappedAt: claim.swappedAt,
    swapReceivedAt: swap?.receivedAt,
    underWarrantyOnlyByDeviceTime: Boolean(
      swap && warrantyByDeviceTime(swap, organisation.timeZone),
    ),
    fault: complaint.description,
    diagnoses: workLogs.filter(({ type }) => type === 'diagnosis').map(({ text }) => text),
    readings: workLogs
      .filter(({ type }) => type === 'test')
      .map((log) => ({
        reading: readingOf(log),
        ...pick(log, ['testName', 'value', 'unit', 'pass', 'createdAt']),
      })),
    evidence: evidence.map((item, index) => ({
      file: evidencePath(item, index),
      received: item.uploadState === 'done',
      ...pick(item, ['sha256', 'source', 'capturedAt', 'lat', 'lng']),
    })),
    auditHash: complaint.auditHash,
  };
  return `${JSON.stringify(facts, null, 2)}\n`;
}

import { compact } from 'es-toolkit';
import type { Part, ProductModel } from '../catalogues/records';
import type { ComplaintDocument, ComplaintFile } from '../complaints/document';
import type { Evidence } from '../evidence/evidence';
import type { Organisation } from '../organisation';
import { currentSignOff, type SignOff } from '../sign-off/sign-off';
import type { Instant } from '../time/calendar';
import { formatMoment } from '../time/spelling';

/** All that a report is made from. A phone has it in its cache, and the server in its database. */
export interface ReportSource {
  complaint: ComplaintDocument;
  organisation: Pick<Organisation, 'name' | 'timeZone'>;
  models: ReadonlyMap<string, ProductModel>;
  parts: ReadonlyMap<string, Part>;
  /** Data URIs by evidence or sign-off id. A picture that cannot be had is left out. */
  pictures: ReadonlyMap<string, string>;
  /** False while the device holds work on the complaint that the server has not applied. */
  isSynced: boolean;
  madeAt: Instant;
}

/** Gets the report's signature and photos one at a time, which a cheap phone's memory can bear. */
export async function gatherPictures(
  complaint: ComplaintFile,
  pictureOf: (item: Evidence | SignOff) => Promise<string | undefined>,
): Promise<ReportSource['pictures']> {
  const photos = complaint.evidence.filter(({ kind }) => kind === 'photo');
  const pictures = new Map<string, string>();
  for (const item of compact([currentSignOff(complaint), ...photos])) {
    const picture = await pictureOf(item);
    if (picture) pictures.set(item.id, picture);
  }
  return pictures;
}

export function when({ organisation }: ReportSource, instant: Instant): string {
  return formatMoment(instant, organisation.timeZone);
}

export function who({ complaint }: ReportSource, userId: string): string {
  return complaint.people[userId] ?? 'Service team';
}

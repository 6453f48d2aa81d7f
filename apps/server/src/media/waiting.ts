import { readdir, rm, rmdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@fsc/domain/time/calendar';
import { noop } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Services } from '../services';
import { listEvidence } from './find';
import { resumeUpload } from './receive';
import { STAGING_FOLDER } from './staging';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

/**
 * Marks done the items whose bytes were verified before their record existed, as those of held work
 * are, and counts them. Without a complaint, it looks at all.
 */
export async function receiveVerified(services: Services, complaintId?: string): Promise<number> {
  const within = complaintId ? sql`c.id = ${complaintId}` : sql`true`;
  let received = 0;
  for (const item of await listEvidence(services.db, sql`e.upload_state <> 'done' and ${within}`)) {
    try {
      if ((await resumeUpload(services, item)).done) received += 1;
    } catch (err) {
      services.log.error({ err, key: item.objectKey }, 'a verified file waits for the next try');
    }
  }
  return received;
}

/** Its device keeps the original, so it can start again. A verified file may be the only copy. */
async function removeAbandoned({ media, clock }: Services): Promise<void> {
  const root = media.pathOf(STAGING_FOLDER);
  const cutOff = Date.parse(clock.now()) - ABANDONED_AFTER_MS;
  const names = await readdir(root, { recursive: true }).catch(() => []);

  for (const name of names.filter((each) => !each.endsWith('.verified'))) {
    const file = path.join(root, name);
    const found = await stat(file).catch(() => undefined);
    if (!found || found.mtimeMs > cutOff) continue;
    await (found.isFile() ? rm(file, { force: true }) : rmdir(file).catch(noop));
  }
}

/** Finishes what a crash left half done, and frees the space of uploads that never went on. */
export async function tidyUploads(services: Services): Promise<number> {
  await removeAbandoned(services);
  return receiveVerified(services);
}

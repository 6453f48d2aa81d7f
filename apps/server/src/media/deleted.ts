import type { Step } from '@fsc/domain/changes/step';
import type { Services } from '../services';
import { stagingKey } from './staging';

/** Runs after the commit, so a delete that is rolled back loses no bytes. */
export async function removeDeletedMedia({ media, log }: Services, steps: Step[]): Promise<void> {
  const keys = steps
    .flatMap(({ changes }) => changes)
    .filter(({ table, after }) => table === 'evidence' && !after)
    .flatMap(({ id, before }) => [
      String(before?.objectKey),
      stagingKey({ id, complaintId: String(before?.complaintId) }),
    ]);

  for (const key of keys) {
    await media.remove(key).catch((err) => log.error({ err, key }, 'a deleted file was left'));
  }
}

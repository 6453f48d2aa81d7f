import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS } from '@fsc/domain/time/calendar';
import { noop } from 'es-toolkit';
import { endExpiredSessions } from '../auth/sessions';
import { tidyUploads } from '../media/waiting';
import type { Services } from '../services';
import { breachJob } from './breaches';
import { runJob } from './job';
import { reminderJob } from './reminders';

/** Runs both jobs now, and counts what they did. */
export async function runJobs(
  services: Services,
): Promise<{ breaches: number; reminders: number }> {
  return {
    breaches: await runJob(services, breachJob),
    reminders: await runJob(services, reminderJob),
  };
}

/** Runs each job now and then at its interval. Stopping waits for the batches under way. */
export function startJobs(services: Services): { stop: () => Promise<void> } {
  const { log } = services;
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(job: string, everyMs: number, work: () => Promise<number>): Promise<void> {
    while (!signal.aborted) {
      const nextTurn = delay(everyMs, undefined, { signal }).catch(noop);
      try {
        const count = await work();
        if (count > 0) log.info({ job, count }, 'job done');
      } catch (err) {
        log.error({ err, job }, 'job failed, and will run again at its next turn');
      }
      await nextTurn;
    }
  }

  const loops = [
    ...[breachJob, reminderJob].map((job) =>
      repeat(job.name, job.everyMs, () => runJob(services, job, signal)),
    ),
    repeat('Expired sessions', HOUR_MS, () => endExpiredSessions(services)),
    repeat('Uploads', HOUR_MS, () => tidyUploads(services)),
  ];

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}

import type { Command } from 'commander';
import { runJobs } from '../jobs/schedule';
import { withServices } from './with-services';

export function runJobsSubcommand(program: Command): void {
  program
    .command('run-jobs')
    .description('flag SLA breaches and send visit reminders now')
    .action(() =>
      withServices(async (services) => {
        const { breaches, reminders } = await runJobs(services);
        console.log(`New SLA breaches: ${breaches}\nVisit reminders sent: ${reminders}`);
      }),
    );
}

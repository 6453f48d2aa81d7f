import type { Command } from 'commander';
import { withServices } from './with-services';

export function migrateSubcommand(program: Command): void {
  program
    .command('migrate')
    .description('bring the database up to date, as starting the server also does')
    .action(() =>
      withServices(async () => console.log('The database is up to date.'), { usesTimeZone: false }),
    );
}

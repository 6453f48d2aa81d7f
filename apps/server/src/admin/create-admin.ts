import { randomUUID } from 'node:crypto';
import { createUser } from '@fsc/domain/accounts/commands';
import type { User } from '@fsc/domain/accounts/user';
import { insert } from '@fsc/domain/changes/change';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import type { Command } from 'commander';
import sql from 'sql-template-tag';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';
import { giveFirstPasswords } from '../users/first-passwords';
import { withServices } from './with-services';

async function createAdmin(services: Services, externalId: string, name: string): Promise<void> {
  const profile = parse(createUser.input, { id: randomUUID(), externalId, name });
  const user: User = { ...profile, role: 'admin', regionId: null, active: true };

  const passwords = await inJournal(services, async (journal) => {
    const taken = await journal.tx.rows(
      sql`select from users where external_id = ${user.externalId}`,
    );
    if (taken.length > 0) throw new RefusalError('username-in-use');

    const changes = [insert('users', user)];
    journal.record([{ action: 'createUser', detail: 'From the command line', changes }], {
      actorId: null,
    });
    return giveFirstPasswords(journal, [user]);
  });

  for (const { username, password } of passwords) {
    console.log(`Created the admin ${username}.\nTemporary password: ${password}`);
  }
}

export function createAdminSubcommand(program: Command): void {
  program
    .command('create-admin')
    .description('make an admin account and print its temporary password')
    .argument('<username>')
    .option('--name <name>', 'the name that colleagues see (default: the username)')
    .action((username: string, { name = username }: { name?: string }) =>
      withServices((services) => createAdmin(services, username, name), { usesTimeZone: false }),
    );
}

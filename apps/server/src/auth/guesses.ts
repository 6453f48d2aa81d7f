import { RefusalError } from '@fsc/domain/refusals';
import sql from 'sql-template-tag';
import { valueOf } from '../database/database';
import type { Services } from '../services';

const PER_ADDRESS = 10;
const PER_ACCOUNT = 100;

interface Guesser {
  username: string;
  address: string;
}

/**
 * Counts a password guess, refusing it past the limits for 15 minutes. One address adds no more
 * than its own limit to the account's total, so a lone stranger cannot lock anyone out.
 */
export async function countGuess({ db, clock }: Services, guesser: Guesser): Promise<void> {
  const now = clock.now();
  await db.rows(sql`
    delete from sign_in_guesses where since < ${now}::timestamptz - interval '15 minutes'`);

  const fromAddress = await valueOf<number>(
    db,
    sql`
      insert into sign_in_guesses as g (username, address, count, since)
      values (${guesser.username}, ${guesser.address}, 1, ${now})
      on conflict (username, address) do update set count = g.count + 1
      returning count as value`,
  );
  const onAccount = await valueOf<number>(
    db,
    sql`
      select sum(least(count, ${PER_ADDRESS})) as value
      from sign_in_guesses where username = ${guesser.username}`,
  );
  if ((fromAddress ?? 0) > PER_ADDRESS || (onAccount ?? 0) > PER_ACCOUNT) {
    throw new RefusalError('too-many-guesses');
  }
}

export async function forgetGuesses({ db }: Services, guesser: Guesser): Promise<void> {
  await db.rows(sql`
    delete from sign_in_guesses
    where username = ${guesser.username} and address = ${guesser.address}`);
}

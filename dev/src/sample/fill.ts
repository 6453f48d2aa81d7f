import { hashPassword } from '@fsc/server/auth/passwords';
import { runJobs } from '@fsc/server/jobs/schedule';
import type { Services } from '@fsc/server/services';
import sql from 'sql-template-tag';
import { accounts, regions, SAMPLE_PASSWORD, userFrom } from './accounts';
import { act } from './act';
import { models, parts } from './catalogues';
import { stories, type Story } from './complaints';
import { sampleId } from './ids';
import { logComplaint } from './job';

async function addPeople(services: Services): Promise<void> {
  const { admin, ...staff } = accounts;
  // Every command has an author, so the first admin cannot come from one.
  await services.db.rows(sql`
    insert into users (id, external_id, name, role, active)
    values (${sampleId('user', 'admin')}, 'admin', ${admin.name}, 'admin', true)`);

  for (const name of regions) {
    await act(services, 'admin', 'saveRegion', { id: sampleId('region', name), name });
  }
  for (const [username, account] of Object.entries(staff)) {
    const { active: _always, ...user } = userFrom(username, account);
    await act(services, 'admin', 'createUser', user);
  }
  await services.db.rows(sql`
    update users
    set password_hash = ${await hashPassword(SAMPLE_PASSWORD)}, must_change_password = false`);
}

async function addCatalogues(services: Services): Promise<void> {
  for (const [name, model] of Object.entries(models)) {
    const id = sampleId('model', name);
    await act(services, 'admin', 'saveModel', { id, name, ...model, archived: false });
  }
  for (const [code, name] of Object.entries(parts)) {
    const id = sampleId('part', code);
    await act(services, 'admin', 'savePart', { id, code, name, archived: false });
  }
}

/** Adds whatever happened before the sample's own complaints. */
export type AddPast = (services: Services) => Promise<void>;

/** Builds the sample organisation in an empty database, through the real commands. */
export async function fillSample(services: Services, addPast?: AddPast): Promise<void> {
  await addPeople(services);
  await addCatalogues(services);
  await addPast?.(services);
  for (const [name, { work, ...report }] of Object.entries<Story>(stories)) {
    const job = await logComplaint(services, name, report);
    await work?.(job);
  }
  await runJobs(services);
  // These people were told as things happened, and have read all but the last day's news.
  await services.db.rows(
    sql`update notifications set delivered = true, read = created_at < now() - interval '1 day'`,
  );
}

import { randomUUID } from 'node:crypto';
import { sampleUser, userFrom } from '@fsc/dev/sample/accounts';
import { startSession } from '@fsc/server/auth/sessions';
import sql from 'sql-template-tag';
import { vi } from 'vitest';
import { httpCaller } from '../../support/http';
import { openLiveSocket } from '../../support/live-socket';
import type { TestServer } from '../../support/server';

// People are named by how they stand to the complaints under test, which are all in Pune.
export const admins = ['admin'];
export const supervisors = ['supervisor'];
export const managers = ['supervisor', 'admin'];
export const overseers = [...managers, 'farSupervisor'];
export const workers = ['assignee', 'supervisor'];
export const readers = ['assignee', 'creator', ...managers];
export const locals = [...readers, 'colleague'];
export const staff = [...locals, 'farTechnician', 'farSupervisor'];

/** Supervisors of Pune who were signed in when this happened to them, and what they are now told. */
export const lapses = {
  noRole: { code: 'no-role', change: sql`update users set role = null where id` },
  mustChangePassword: {
    code: 'password-change-required',
    change: sql`update users set must_change_password = true where id`,
  },
  deactivated: {
    code: 'account-deactivated',
    change: sql`update users set active = false where id`,
  },
  signedOut: { code: 'sign-in-required', change: sql`delete from sessions where user_id` },
};

export const signedIn = [...staff, 'noRole', 'mustChangePassword'];
export const everyone = [...staff, ...Object.keys(lapses)];

async function hire({ services }: TestServer, role, region) {
  const user = userFrom(randomUUID(), { name: 'New hire', role, region });
  await services.db.rows(sql`
    insert into users
      (id, external_id, name, role, region_id, active, must_change_password, password_hash)
    select ${user.id}, ${user.externalId}, ${user.name}, ${role}, ${user.regionId}, true, false,
      password_hash
    from users where external_id = 'admin'`);
  return user;
}

async function signIn(server: TestServer, user) {
  const grant = await startSession(server.services, user);
  return { ...grant, ...httpCaller(server.url, grant.accessToken) };
}

async function connect(server: TestServer, user) {
  const person = await signIn(server, user);
  return { ...person, socket: await openLiveSocket(server.url, person.accessToken) };
}

/** Waits until the sockets have had all that is under way. A second round outlasts the first's batch. */
export async function hearEverything({ services }: TestServer, cast) {
  const people = staff.map((name) => cast[name]);
  for (const type of [randomUUID(), randomUUID()]) {
    const hasHeard = ({ socket }) => socket.heard.some((message) => message.type === type);
    services.bus.publish(
      people.map(({ user }) => ({ kind: 'user', userId: user.id, message: { type } })),
    );
    await vi.waitUntil(() => people.every(hasHeard), { interval: 10, timeout: 15_000 });
  }
}

/** Everyone, each with a token and an open socket. No socket is told of a lapse. */
export async function gatherCast(server: TestServer) {
  const cast = {
    assignee: await connect(server, sampleUser('technician')),
    creator: await connect(server, sampleUser('newcomer')),
    colleague: await connect(server, sampleUser('technician2')),
    supervisor: await connect(server, sampleUser('supervisor')),
    admin: await connect(server, sampleUser('admin')),
    farTechnician: await connect(server, await hire(server, 'technician', 'Nashik')),
    farSupervisor: await connect(server, sampleUser('supervisor2')),
  };
  await hearEverything(server, cast);
  for (const { socket } of Object.values(cast)) socket.heard.length = 0;

  for (const [name, { change }] of Object.entries(lapses)) {
    const user = await hire(server, 'supervisor', 'Pune');
    cast[name] = await connect(server, user);
    await server.services.db.rows(sql`${change} = ${user.id}`);
    // A token that names the old role is merely stale, so this one signs in again.
    if (name === 'noRole') Object.assign(cast[name], await signIn(server, { ...user, role: null }));
  }
  return cast;
}

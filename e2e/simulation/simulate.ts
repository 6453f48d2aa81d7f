import { setImmediate as nextTurn } from 'node:timers/promises';
import { sampleUser, type Username } from '@fsc/dev/sample/accounts';
import { sampleId } from '@fsc/dev/sample/ids';
import { HOUR_MS } from '@fsc/domain/time/calendar';
import { runCommand } from '@fsc/server/commands/runner';
import { runJobs } from '@fsc/server/jobs/schedule';
import { sumBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { TestServer } from '../support/server';
import { createDevice, type Device } from './device';
import { diceFor } from './dice';
import { leaksIn } from './leaks';
import { openLedger, reckon } from './reckoning';
import { strikes, type Weather } from './unreliable-platform';
import { doSomeWork, savedAs, seeToHeldWork, seeToRefusal } from './work';

/** Two of them use two devices at once. */
const USERS: Username[] = [
  'technician',
  'technician',
  'technician2',
  'newcomer',
  'supervisor',
  'supervisor',
  'supervisor2',
];
const LONGEST_TURN = 30;
const YEAR_MS = 365 * 24 * HOUR_MS;

async function moveSomeCustomer({ services }: TestServer, { session, get }, dice) {
  const customerId = dice.pick([...get(session.view).complaints.values()])?.customerId;
  const input = { customerId, regionId: sampleId('region', dice.pick(['Pune', 'Nashik'])) };
  await runCommand(services, sampleUser('admin'), { name: 'moveCustomer', input });
}

async function bringMisfortune(server: TestServer, device: Device, weather: Weather) {
  const { dice } = weather;
  if (strikes(weather, device.isConnected ? 0.5 : 0.35)) device.connect(!device.isConnected);
  if (strikes(weather, 0.1)) device.killAfterWrites(dice.below(LONGEST_TURN));
  if (strikes(weather, 0.1)) device.clockErrorMs = dice.below(2 * YEAR_MS) - YEAR_MS;
  if (strikes(weather, 0.01)) await device.use(({ client }) => client.signOut());
  if (strikes(weather, 0.02)) await device.use((app) => moveSomeCustomer(server, app, dice));
  if (strikes(weather, 0.03)) {
    // Every access token and upload ticket expires, and some deadlines pass.
    server.advanceClock(3 * HOUR_MS);
    await runJobs(server.services);
  }
}

/** Lets everything arrive. The only help that a device gets is a tap on Retry for a failed upload. */
async function calmDown(devices: Device[], weather: Weather) {
  weather.isCalm = true;
  await Promise.all(weather.echoes);
  for (const device of devices) {
    await device.stop();
    device.connect(true);
    await device.use(async ({ session, get }) => {
      await session.sync();
      for (const upload of get(session.media.uploads)) await session.media.retry(upload);
      await session.sync();
      await session.media.send();
    });
  }
  for (const device of devices) await device.use(({ session }) => session.sync());
}

/** Runs real clients against a real server through random faults, until `actions` were saved. */
export async function simulate(server: TestServer, seed: number, actions: number) {
  const dice = diceFor(`work ${seed}`);
  const weather = { dice: diceFor(`weather ${seed}`), isCalm: false, faultCount: 0, echoes: [] };
  const ledger = await openLedger(server);
  const { saved, discarded, findings } = ledger;

  function inspect(user, message) {
    findings.leaked.push(...leaksIn(user, message).map((key) => `${key} sent to ${user.name}`));
    const refusals = [message, ...(message.outcomes ?? []).map(({ refusal }) => refusal)];
    findings.serverFaults.push(...refusals.filter((refusal) => refusal?.status === 500));
  }
  const devices = USERS.map((username) => createDevice(server, username, weather, inspect));

  async function takeTurn(app, device: Device) {
    const { id, role } = device.user;
    let lastJobId;
    for (let left = dice.below(LONGEST_TURN); left >= 0; left -= 1) {
      const done = await doSomeWork(app, device, dice, lastJobId);
      if (done) saved.push(savedAs(id, done));
      lastJobId = done?.input.complaintId;

      const givenUp = dice.chance(0.3) && (await seeToRefusal(app, dice));
      if (givenUp) discarded.push(savedAs(id, givenUp));
    }
    if (role === 'supervisor' && dice.chance(0.5)) await seeToHeldWork(app, dice);
    // Other devices carry on meanwhile, so their syncs overlap.
    await (dice.chance(0.6) ? app.session.sync() : nextTurn());
  }

  try {
    while (saved.length < actions) {
      const device = dice.pick(devices);
      await bringMisfortune(server, device, weather);
      await device.use((app) => takeTurn(app, device));
    }
    await calmDown(devices, weather);
    const complaints = await reckon(server, devices, ledger);
    const counts = {
      actions: saved.length,
      faults: weather.faultCount,
      held: (await server.services.db.rows(sql`select from held_work`)).length,
      discarded: discarded.length,
      reopened: sumBy(complaints, ({ reopenCount }) => reopenCount),
      closed: complaints.filter(({ status }) => status === 'Closed').length,
    };
    return { counts, findings };
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
  }
}

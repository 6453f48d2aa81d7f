import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { commands } from '@fsc/domain/commands/registry';
import { difference, mapValuesAsync } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { httpCaller } from '../../support/http';
import { serverWithRoutes } from '../../support/routes';
import { startServer, type TestServer } from '../../support/server';
import { everyone, gatherCast, hearEverything, lapses, staff } from './cast';
import { commandRows } from './commands';
import { answerTypes, liveRows } from './live';
import { routeRows, type Call } from './routes';
import { setScene } from './scene';

const PROTOCOL = new URL('../../../packages/domain/src/sync/protocol.ts', import.meta.url);

let server: TestServer;
let cast;

beforeAll(async () => {
  server = await startServer();
  cast = await gatherCast(server);
  await setScene(server, cast);
  return () => server.stop();
});

/** Makes a call, and gives "allowed" or the code of its refusal. */
async function attempt(person, route: string, call: Call = {}) {
  const [method, template] = route.split(' ');
  const path = template.replaceAll(/:(\w+)/g, (_match, name) => call.params[name]);
  const { status, body } = await (call.send?.(person, path, server) ??
    person.call(method, `${path}?${call.query ?? ''}`, call.body));

  if (status !== 200) return body.code === call.endsIn ? 'allowed' : body.code;
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return text.includes(call.shows ?? '') ? 'allowed' : 'not-permitted';
}

function attemptByAll(route: string, call?: Call) {
  return mapValuesAsync(cast, (person) => attempt(person, route, call));
}

function allowingOnly(who: string[], othersGet = 'not-permitted') {
  const answerFor = (name) => (who.includes(name) ? 'allowed' : (lapses[name]?.code ?? othersGet));
  return Object.fromEntries(everyone.map((name) => [name, answerFor(name)]));
}

const namesIn = (rows: unknown[][]) => new Set(rows.map(([name]) => name));

describe('the tables have a row for', () => {
  test('every route', async () => {
    const { routes } = await serverWithRoutes(server.services);
    const registered = routes.map(({ method, url }) => `${method} ${url}`);
    expect(namesIn(routeRows)).toEqual(new Set(registered));
  });

  test('every command', () => {
    expect(namesIn(commandRows)).toEqual(new Set(Object.keys(commands)));
  });

  test('every kind of live message', async () => {
    const [union] = /type LiveMessage =.+?;\n\n/s.exec(await readFile(PROTOCOL, 'utf8'));
    const types = union.match(/(?<=type: ')[^']+/g);
    expect(namesIn(liveRows)).toEqual(new Set(difference(types, answerTypes)));
  });
});

test.for(routeRows)('%s is for %j', async ([route, who, call]) => {
  expect(await attemptByAll(route, call)).toEqual(allowingOnly(who));
});

test('a caller with no token gets no further than one who signed out', async () => {
  const guarded = routeRows.filter(([, who]) => !who.includes('signedOut'));
  for (const [route, , call] of guarded) {
    const answer = await attempt({ ...httpCaller(server.url), accessToken: '-' }, route, call);
    expect(answer, route).toMatch(/^(sign-in-required|ticket-expired|link-expired)$/);
  }
});

describe.for(commandRows)('%s, for %j,', ([name, who, input, othersGet]) => {
  test('is refused to everyone else', async () => {
    const call = { params: { name }, query: 'dryRun=true', body: input };
    expect(await attemptByAll('POST /api/commands/:name', call)).toEqual(
      allowingOnly(who, othersGet),
    );
  });

  test('is not applied from their outboxes either', async () => {
    for (const other of difference(staff, who)) {
      const queued = { commands: [{ key: randomUUID(), name, input }] };
      const [{ outcome }] = (await cast[other].post('/api/sync', queued)).body.outcomes;
      // The creator could work on the job until it was assigned.
      expect(outcome, other).toMatch(other === 'creator' ? /refused|held/ : /refused/);
    }
  });
});

test.for(liveRows)('"%s" reaches only %j', async ([type, who, actor, command, input]) => {
  const listeners = await gatherCast(server);
  await listeners[actor].command(command, input);
  await hearEverything(server, listeners);

  const hasHeard = (name) => listeners[name].socket.heard.some((each) => each.type === type);
  expect(new Set(everyone.filter(hasHeard))).toEqual(new Set(who));
});

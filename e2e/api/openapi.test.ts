import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { commands } from '@fsc/domain/commands/registry';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { httpCaller } from '../support/http';
import { serverWithRoutes } from '../support/routes';
import { test } from './fixtures';

/** Only the apps call these, so they may change from release to release. */
const internalRoutes = [
  'GET /api/customers/{id}',
  'GET /api/live',
  'GET /api/map',
  'GET /api/queues',
  'GET /api/sites',
  'GET /api/units/{id}',
  'GET /api/users',
  'GET /api/workloads',
  'POST /api/auth/reset-password',
  'POST /api/auth/sign-out-everywhere',
  'POST /api/held-work/accept',
  'POST /api/held-work/dismiss',
  'POST /api/notifications/marks',
  'POST /api/sync',
];

test('the OpenAPI document is valid, and has every command', async ({ server }) => {
  const { body: document } = await httpCaller(server.url).get('/api/openapi.json');
  expect(await new Validator().validate(document)).toEqual({ valid: true });

  const inputOf = (name: string) =>
    document.paths[`/api/commands/${name}`].post.requestBody.content['application/json'].schema;
  for (const [name, { input }] of Object.entries(commands)) {
    expect(new Set(Object.keys(inputOf(name).properties))).toEqual(
      new Set(Object.keys(input.describe().keys)),
    );
  }
  expect(inputOf('createComplaint')).toMatchObject({
    required: ['category', 'description', 'id', 'priority', 'serialNo'],
    properties: {
      priority: { enum: ['P1', 'P2', 'P3'] },
      assigneeId: { anyOf: [{ type: 'null' }, { type: 'string' }] },
    },
  });
});

test('every route is in the OpenAPI document or internal, and it names no others', async ({
  server,
}) => {
  const { app, routes } = await serverWithRoutes(server.services);
  const { paths } = (await app.inject('/api/openapi.json')).json();

  const documented = Object.entries(paths).flatMap(([path, { parameters, ...operations }]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/(?<=commands\/)\w+/, '{name}')}`,
    ),
  );
  const registered = routes.map(({ method, url }) => `${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
  expect(new Set(registered)).toEqual(
    new Set([...documented, ...internalRoutes, 'GET /api/openapi.json']),
  );
});

test('the curl example in the docs works as written', async ({ server }) => {
  const page = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const script = [...page.matchAll(/```sh\n(.*?)```/gs)].map(([, block]) => block).join('\necho\n');

  const { stdout } = await promisify(execFile)('bash', [
    '-euo',
    'pipefail',
    '-c',
    script.replace('http://127.0.0.1:3000', server.url),
  ]);

  const [created, logged, found, complaint] = stdout.trim().split('\n').map(JSON.parse);
  expect([created.outcome, logged.outcome]).toEqual(['applied', 'applied']);
  expect(found.items[0].ticketNo).toBe(created.ticketNo);
  expect(complaint).toMatchObject({
    status: 'Open',
    unit: { serialNo: 'INV-20931' },
    workLogs: [{ text: 'Fault code E-031 since 06:10' }],
  });
});

import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { commands } from '@fsc/domain/commands/registry';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { httpCaller } from '../support/http';
import { complaintId } from '../support/sample';
import { test } from './fixtures';

test('the OpenAPI document is valid, has every command, and names only real routes', async ({
  server,
}) => {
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

  const admin = await server.as('admin');
  for (const [template, { parameters, ...operations }] of Object.entries(document.paths)) {
    const path = template.replace('{kind}', 'parts').replace(/\{\w+\}/g, complaintId('open'));
    for (const method of Object.keys(operations)) {
      const { status } = await admin.call(method.toUpperCase(), path);
      expect([200, 400, 401, 403], `${method} ${template}`).toContain(status);
    }
  }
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

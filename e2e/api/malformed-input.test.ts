import { commands } from '@fsc/domain/commands/registry';
import { difference, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { anyValue, oddInputFor } from '../support/odd-input';
import { serverWithRoutes } from '../support/routes';
import { test } from './fixtures';

const seed = 20_931;
const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
const namesIn = (schema) => Object.keys(schema.describe().keys ?? {});

const domain = import.meta.glob(['../../packages/domain/src/**/*.ts', '!**/*.test.ts'], {
  eager: true,
});
const schemas = Object.values(domain)
  .flatMap((module) => Object.values(module))
  .filter((value) => value?.type === 'object' && value.describe)
  .map((schema) => ({ names: namesIn(schema), input: oddInputFor(schema) }));

/** Input made of the fields that a route takes, which it gives away by not refusing their names. */
async function inputForRoute(call) {
  const names = schemas.flatMap((schema) => schema.names);
  const reply = await call(Object.fromEntries(names.map((name) => [name, '?'])));
  const fields = Object.entries<string>((reply.statusCode === 400 && reply.json().fields) || {});
  const unknown = fields.filter(([, text]) => text.endsWith('not allowed')).map(([name]) => name);
  const taken = difference([...names, ...fields.map(([name]) => name), '\0'], unknown);

  const fitting = schemas.filter((schema) => difference(schema.names, taken).length === 0);
  const loose = fc.dictionary(fc.constantFrom(...taken), anyValue, { minKeys: 1, maxKeys: 2 });
  return fc.oneof(anyValue, loose, loose, ...fitting.map(({ input }) => input));
}

test('no input to any command is a fault of the server', async ({ server }) => {
  const callers = await Promise.all([server.as('supervisor'), server.as('admin')]);
  const outcomes = [];

  for (const [name, command] of Object.entries(commands)) {
    const at = anyValue.map((value) => asText(value).slice(0, 40) || '?');
    const envelope = fc.record({
      input: fc.oneof({ weight: 9, arbitrary: oddInputFor(command.input) }, anyValue),
      at,
    });
    const batch = fc
      .sample(envelope, { seed, numRuns: 20 })
      .map((each, index) => ({ ...each, name, key: `${name} ${index}` }));

    for (const caller of callers) {
      const { status, body } = await caller.post('/api/sync', { commands: batch });
      expect(status, name).toBe(200);
      expect(batch.filter((_, index) => body.outcomes[index].outcome === 'failed')).toEqual([]);
      outcomes.push(...body.outcomes);
    }
  }
  expect(outcomes.filter(({ outcome }) => outcome === 'applied').length).toBeGreaterThan(50);
});

test('no input to any route is a fault of the server', async ({ server }) => {
  const { app, routes } = await serverWithRoutes(server.services);
  const { accessToken } = await server.as('admin');
  const contentType = fc.constantFrom(...Array(8).fill('application/json'), 'text/plain', ';;');
  expect(routes.map(({ url }) => url)).toContain('/api/commands/:name');

  for (const { method, url } of routes) {
    const call = (input, parameter = 'x', type = 'application/json') =>
      app.inject({
        method,
        url: url.replaceAll(/:\w+/g, encodeURIComponent(asText(parameter))),
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': type },
        ...(method === 'GET'
          ? { query: String(new URLSearchParams(mapValues({ ...Object(input) }, asText))) }
          : { payload: JSON.stringify(input) }),
      });

    const property = fc.asyncProperty(
      await inputForRoute(call),
      anyValue,
      contentType,
      async (...request) => {
        expect((await call(...request)).statusCode, `${method} ${url}`).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed, numRuns: 30 });
  }
});

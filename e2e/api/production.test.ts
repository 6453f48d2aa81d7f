import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_SETTINGS_FILE } from '@fsc/server/admin/environment';
import { readSettings } from '@fsc/server/settings';
import { expect } from 'vitest';
import { newInstallation, runScript } from '../support/entry-points';
import { exported } from '../support/sheets';
import { test as base } from './fixtures';

const test = base.extend<{ shell: Awaited<ReturnType<typeof newInstallation>> }>({
  // oxlint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
  shell: async ({}, use) => {
    const shell = await newInstallation();
    await use(shell);
    await shell.remove();
  },
});

test('a setting that is missing or wrong is named', ({ shell }) => {
  const wrong = {
    DATABASE_URL: [undefined, 'localhost', 'postgres://host:port/name'],
    TOKEN_SECRET: [undefined, 'short'],
    ORG_TIME_ZONE: [undefined, 'India'],
    PORT: ['eighty'],
    TRUST_PROXY: ['true'],
    MAP_TILE_URL: ['tiles.example', 'https://'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      expect(() => readSettings({ ...shell.settings, [name]: value })).toThrow(`Set ${name} to`);
    }
  }
});

test("the server refuses the sample's secret and the sample's database", async ({
  server,
  shell,
}) => {
  for (const name of ['TOKEN_SECRET', 'DATABASE_URL']) {
    const settings = { ...shell.settings, [name]: server.environment[name] };
    const { code, stderr } = await runScript({ ...shell, settings }, 'start');
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(`^${name} .*\n$`) });
  }
});

test("subcommands take the sample's settings for the sample database alone", async ({
  server,
  shell,
}) => {
  const { cwd } = shell;
  await mkdir(path.join(cwd, path.dirname(SAMPLE_SETTINGS_FILE)));
  await writeFile(path.join(cwd, SAMPLE_SETTINGS_FILE), JSON.stringify(server.environment));
  await writeFile(path.join(cwd, 'parts.csv'), 'Ref\nGLAND-20');
  const command = ['import', 'parts', 'parts.csv', '--column', 'code=Ref', '--value', 'name=Gland'];

  const onSample = await runScript({ cwd, settings: {} }, 'admin', ...command);
  expect(onSample).toMatchObject({ code: 0, stderr: expect.stringContaining('sample database') });
  expect(await exported(await server.as('admin'), 'parts')).toContainEqual({
    code: 'GLAND-20',
    name: 'Gland',
  });

  const { DATABASE_URL } = shell.settings;
  const onReal = await runScript({ cwd, settings: { DATABASE_URL } }, 'admin', ...command);
  expect(onReal).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Set ORG_TIME_ZONE .*\n$/),
  });
});

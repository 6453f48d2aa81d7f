import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { signaturePath } from '@fsc/domain/evidence/transfer';
import { serveWebApp } from '@fsc/server/http/web-app';
import { createServer } from '@fsc/server/server';
import { readSettings } from '@fsc/server/settings';
import { expect, onTestFinished } from 'vitest';
import { complaintId } from '../support/sample';
import type { TestServer } from '../support/server';
import { test } from './fixtures';

const BUNDLE = `main-${'a'.repeat(32)}.js`;

const build = {
  'index.html': '<title>The app</title>',
  'sw.js': 'revision: "1-CONTENT_POLICY"',
  [BUNDLE]: 'start()',
  [`${BUNDLE}.br`]: brotliCompressSync('start()'),
};

/** Another server on the same database, with other settings and a small build. */
async function serverWith({ services, environment }: TestServer, variables = {}) {
  const root = path.join(environment.MEDIA_DIR, 'web');
  await mkdir(root, { recursive: true });
  for (const [name, content] of Object.entries(build))
    await writeFile(path.join(root, name), content);

  const app = await createServer({
    ...services,
    settings: readSettings({ ...environment, ...variables }),
  });
  await serveWebApp(app, root);
  onTestFinished(() => app.close());
  return app;
}

test('hashed files are precompressed and cached for good, and pages never are', async ({
  server,
}) => {
  const app = await serverWith(server);

  const bundle = await app.inject({
    url: `/${BUNDLE}`,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(bundle.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });

  for (const url of ['/', '/complaints/1?q=a.b']) {
    expect(await app.inject(url)).toMatchObject({
      body: build['index.html'],
      headers: { 'cache-control': 'public, max-age=0' },
    });
  }
  for (const url of ['/api/nothing', `/main-${'b'.repeat(32)}.js`, '/%00.js']) {
    const { statusCode, headers } = await app.inject(url);
    expect([400, 404]).toContain(statusCode);
    expect(headers['content-type']).toContain('application/problem+json');
  }
});

test('the content policy follows MAP_TILE_URL, and reaches installed apps', async ({ server }) => {
  const plain = await serverWith(server);
  const withTiles = await serverWith(server, {
    MAP_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png?key=1',
  });

  const { headers } = await withTiles.inject('/');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "img-src 'self' blob: data: https://*.tiles.example",
    ]),
  );
  expect((await withTiles.inject('/sw.js')).body).not.toBe((await plain.inject('/sw.js')).body);
});

test('an uploaded file cannot run as a page', async ({ server }) => {
  const admin = await server.as('admin');
  const { signOffs } = await admin.complaint(complaintId('resolved'));

  const { status, headers } = await admin.get(signaturePath(signOffs[0].id));

  expect([status, headers.get('x-content-type-options')]).toEqual([200, 'nosniff']);
  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none';.*sandbox allow-downloads$/,
  );
});

test('only a proxy named in TRUST_PROXY is believed', async ({ server }) => {
  const app = await serverWith(server, { TRUST_PROXY: '127.0.0.2' });

  async function isCookieSecure(remoteAddress: string) {
    const { cookies } = await app.inject({
      method: 'POST',
      url: '/api/auth/sign-in',
      remoteAddress,
      headers: { 'x-forwarded-proto': 'https' },
      body: { username: 'admin', password: 'sample-password', useCookie: true },
    });
    return cookies[0].secure === true;
  }

  expect([await isCookieSecure('127.0.0.2'), await isCookieSecure('127.0.0.3')]).toEqual([
    true,
    false,
  ]);
});

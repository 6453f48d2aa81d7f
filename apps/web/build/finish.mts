/** Turns Expo's export into a release: installable, able to start offline, and precompressed. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(js|css|html|json|svg|wasm|webmanifest)$/;
const RELEASES_SCRIPT = '<script src="/releases.js" defer></script>';

const [outputDirectory = 'dist'] = process.argv.slice(2);

async function bundleScript(sourceFile: string): Promise<void> {
  await build({
    entryPoints: [fileURLToPath(new URL(`../src/${sourceFile}`, import.meta.url))],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
  });
}

/** Only a built page gets this script, so `npm run dev` has no service worker. */
async function addReleasesScript(): Promise<void> {
  await bundleScript('releases.ts');
  const page = path.join(outputDirectory, 'index.html');
  const html = (await readFile(page, 'utf8')).replace(RELEASES_SCRIPT, '');
  await writeFile(page, html.replace('</head>', `${RELEASES_SCRIPT}</head>`));
}

async function addServiceWorker(): Promise<void> {
  await bundleScript('worker-routes.ts');
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz}', 'metadata.json'],
    importScripts: ['/worker-routes.js'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/healthz/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    // The server fills in this mark as it sends the worker.
    manifestTransforms: [
      (files) => ({
        manifest: files.map((file) =>
          file.url === 'index.html'
            ? { ...file, revision: `${file.revision}-CONTENT_POLICY` }
            : file,
        ),
      }),
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of await readdir(outputDirectory, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = path.join(outputDirectory, name);
    const content = await readFile(file);
    await writeFile(`${file}.br`, brotliCompressSync(content, { params }));
    await writeFile(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

await addReleasesScript();
await addServiceWorker();
await precompress();

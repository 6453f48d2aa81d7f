/** Puts zxing's WebAssembly among the browser app's public files, so that we serve it ourselves. */
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';

const webApp = new URL('../apps/web/', import.meta.url);
const folder = new URL('public/zxing/', webApp);
const require = createRequire(webApp);
const { ZXING_WASM_VERSION }: { ZXING_WASM_VERSION: string } = require('zxing-wasm/reader');

await rm(folder, { recursive: true, force: true });
await cp(
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  new URL(`reader-${ZXING_WASM_VERSION}.wasm`, folder),
);

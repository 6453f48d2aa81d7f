/** Puts zxing's WebAssembly among the app's public files, so that we serve it ourselves. */
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { ZXING_WASM_VERSION } from 'zxing-wasm/reader';

const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
const folder = new URL('../public/zxing/', import.meta.url);

await rm(folder, { recursive: true, force: true });
await cp(decoder, new URL(`reader-${ZXING_WASM_VERSION}.wasm`, folder));

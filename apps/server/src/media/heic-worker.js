// Plain JavaScript, because a worker thread does not inherit the TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const MOST_PIXELS = 52_000_000;

const [image] = await decode.all({ buffer: workerData });
if (image.width * image.height > MOST_PIXELS) throw new Error('The image is too large to decode');

const pixels = await image.decode();
parentPort.postMessage(pixels, [pixels.data.buffer]);

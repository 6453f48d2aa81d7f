import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { mapValues, mergeWith, range } from 'es-toolkit';
import prepareTemplate from '../support/template';

/** Each worker's server holds up to a dozen of PostgreSQL's default 100 connections. */
const MOST_WORKERS = 4;

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, seeds: { type: 'string', default: '100' } },
});
const [first, count] = [values.seed, values.seeds].map(Number);
if (!(first >= 0 && count >= 1)) throw new Error('--seed and --seeds take numbers.');

const seeds = range(first, first + count);
const totals = {};

function fail(seed: number, why: unknown) {
  console.log(`Seed ${seed} FAILED. Try: npm run simulate -- --seed ${seed} --seeds 1\n`, why);
  process.exitCode = 1;
}

async function workThroughSeeds() {
  const worker = fork(new URL('worker.ts', import.meta.url));
  const crash = once(worker, 'exit').then(() => []);

  while (seeds.length > 0) {
    const seed = seeds.shift();
    worker.send(seed);
    const [result] = await Promise.race([once(worker, 'message'), crash]);
    if (!result) return fail(seed, 'Its process crashed.');

    const { counts, findings } = result;
    const figures = { seeds: 1, ...counts, ...mapValues(findings, ({ length }) => length) };
    mergeWith(totals, figures, (sum, figure) => (sum ?? 0) + figure);
    if (Object.values(findings).flat().length > 0) fail(seed, findings);
    else console.log(`Seed ${seed} passed: ${counts.actions} actions, ${counts.faults} faults`);
  }
  worker.disconnect();
}

const removeTemplate = await prepareTemplate();
const workers = Math.min(count, availableParallelism(), MOST_WORKERS);
await Promise.all(range(workers).map(workThroughSeeds)).finally(removeTemplate);
console.table({ ...totals, seconds: Math.round(process.uptime()) });

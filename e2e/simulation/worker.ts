import { startServer } from '../support/server';
import { simulate } from './simulate';

const ACTIONS_PER_SEED = 1000;

async function run(seed: number) {
  const server = await startServer();
  try {
    process.send(await simulate(server, seed, ACTIONS_PER_SEED));
  } finally {
    await server.stop();
  }
}

process.on('message', (seed: number) => void run(seed));
process.on('disconnect', () => process.exit());

import { createServer } from '@fsc/server/server';
import { createLog, openServices } from '@fsc/server/services';
import { readSettings } from '@fsc/server/settings';

let skewMs = 0;
const clock = { now: () => new Date(Date.now() + skewMs).toISOString() };
const settings = readSettings(JSON.parse(process.argv[2]));
const app = await createServer(await openServices(settings, { clock, log: createLog('error') }));

process.on('disconnect', () => process.exit());
let peak = 0;
process.once('message', () =>
  setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5),
);
process.on('message', (ms: number) => {
  skewMs += ms;
  process.send({ now: process.memoryUsage.rss(), peak });
});
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));

import { startJobs } from '@fsc/server/jobs/schedule';
import { createServer } from '@fsc/server/server';
import { closeServices, createLog, openServices } from '@fsc/server/services';
import { readSettings } from '@fsc/server/settings';
import { runEntryPoint } from '@fsc/server/setup-error';
import closeWithGrace from 'close-with-grace';
import { openFrontDoor } from './front-door';
import { startMetro } from './metro';
import { accounts, SAMPLE_PASSWORD } from './sample/accounts';
import { addHistory } from './sample/history/add-history';
import { prepareSample } from './sample/prepare';
import { noteSampleSettings, sampleEnvironment } from './settings';

function welcome(address: string): string {
  const rows = Object.entries(accounts).map(([username, { name, role, region }]) => {
    const post = [role ?? 'no role', region].filter(Boolean).join(', ');
    return `  ${username.padEnd(13)}${name.padEnd(19)}${post}`;
  });
  return [
    `\nField Service Complaint is running at ${address}\n`,
    `Sign in with the password ${SAMPLE_PASSWORD} as:`,
    ...rows,
  ].join('\n');
}

await runEntryPoint(async () => {
  const settings = readSettings(sampleEnvironment());
  await prepareSample(settings, addHistory);
  await noteSampleSettings();

  const services = await openServices(settings, { log: createLog('warn') });
  const app = await createServer(services);
  await app.ready();

  console.log('Bundling the browser app. The first time takes about a minute.');
  const metro = await startMetro();
  const door = await openFrontDoor(settings, app.server, metro.url);
  console.log(welcome(`http://${settings.host}:${settings.port}`));
  const jobs = startJobs(services);

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    metro.stop();
    door.close();
    await Promise.all([app.close(), jobs.stop()]);
    await closeServices(services);
  });
});

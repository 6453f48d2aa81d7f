import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { HOUR_MS, MINUTE_MS } from '@fsc/domain/time/calendar';
import { expect } from 'vitest';
import { faultyPlatform } from '../support/faulty-platform';
import { newSwap } from '../support/field-work';
import { forkServer } from '../support/killable-server';
import { makePhoto, makeVideo, MEGABYTE } from '../support/media-files';
import { addressOf, openRelay } from '../support/relay';
import { newLog, userId } from '../support/sample';
import { test } from './fixtures';
import { capture, expectReceived, filesOn, jobId, uploadsOn, watchPuts } from './media-phone';

const signIn = (phone, username) => phone.client.signIn({ username, password: SAMPLE_PASSWORD });

test('a video goes on by itself through two cuts and an expired ticket', async ({
  server,
  openPhone,
  onTestFinished,
}) => {
  const link = await openRelay(addressOf(server.url));
  onTestFinished(link.close);
  const phone = await openPhone('technician', standInPlatform(link.url));
  const video = await makeVideo({ sizeBytes: 12 * MEGABYTE });
  link.after(3 * MEGABYTE, link.cut);
  link.after(6 * MEGABYTE, () => server.advanceClock(20 * MINUTE_MS));
  link.after(11 * MEGABYTE, link.cut);

  await capture(phone, video);
  await expectReceived(server, phone, [video]);
  // Each of the three costs at most the 1 MB piece that was on its way.
  expect(link.sentBytes).toBeLessThan(video.length + 3.5 * MEGABYTE);
});

test('an upload whose server is killed goes on at another server', async ({
  server,
  openPhone,
  onTestFinished,
}) => {
  const doomed = await forkServer(server.environment);
  const link = await openRelay(addressOf(doomed.url));
  onTestFinished(() => doomed.kill().then(link.close));
  const phone = await openPhone('technician', standInPlatform(link.url));
  const video = await makeVideo({ sizeBytes: 8 * MEGABYTE });
  link.after(6 * MEGABYTE, () => {
    link.target = addressOf(server.url);
    return doomed.kill();
  });

  await capture(phone, video);
  await expectReceived(server, phone, [video]);
  expect(link.sentBytes).toBeLessThan(video.length + 1.5 * MEGABYTE);
});

test('case 3: an item left uploading by a killed app restarts by itself, where it stopped', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const photo = await makePhoto(MEGABYTE);
  let killed = Promise.resolve();
  const puts = watchPuts(phone, (count) => count === 2 && (killed = phone.client.close()));
  await capture(phone, photo);
  await expect.poll(() => puts).toHaveLength(2);
  await killed;

  await expectReceived(server, await openPhone(undefined, phone.platform), [photo]);
  const arrived = puts.toSpliced(1, 1).reduce((sum, { length }) => sum + length, 0);
  expect(arrived).toBe(photo.length);
});

test('case 6: a file that is really gone shows failed, never done, and holds up no other', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  phone.goOffline();
  await capture(phone, await makePhoto());
  await phone.platform.files.remove(filesOn(phone, '/originals/')[0]);
  await capture(phone, await makePhoto());
  await phone.goOnline();
  await phone.session.media.send();

  expect(uploadsOn(phone)).toMatchObject([
    { state: 'failed', refusal: { code: 'file-unreadable' } },
  ]);
  const states = phone.complaint(jobId).evidence.map(({ uploadState }) => uploadState);
  expect(states.slice(-2)).toEqual(['queued', 'done']);
});

test('case 7: four photos outlast an expired refresh token, and only their author sends them', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const photos = await Promise.all([1, 2, 3, 4].map(() => makePhoto()));
  const puts = watchPuts(phone);
  phone.goOffline();
  for (const photo of photos) await capture(phone, photo);
  await expect.poll(() => filesOn(phone, '/copies/').length).toBeGreaterThanOrEqual(4);

  server.advanceClock(31 * 24 * HOUR_MS);
  await phone.goOnline();
  await expect.poll(() => phone.session).toBeNull();
  await signIn(phone, 'supervisor');
  await phone.session.media.send();
  expect([...uploadsOn(phone), ...puts, ...filesOn(phone, '/copies/')]).toEqual([]);

  await phone.client.signOut();
  await signIn(phone, 'technician');
  await expectReceived(server, phone, photos);
});

test('case 8: the photo in held work uploads, can be seen, and comes with accepting', async ({
  server,
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  const photo = await makePhoto();
  phone.goOffline();
  await capture(phone, photo);
  const thumbnail = `/api/evidence/${uploadsOn(phone)[0].input.id}/thumbnail`;
  await desk.session.send('assignComplaint', {
    complaintId: jobId,
    assigneeId: userId('technician2'),
  });
  const before = desk.complaint(jobId);

  await phone.goOnline();
  await expect.poll(() => uploadsOn(phone)).toEqual([]);
  phone.goOffline();
  await desk.session.sync();
  expect(desk.complaint(jobId)).toEqual(before);
  expect((await (await server.as('supervisor')).get(thumbnail)).status).toBe(200);
  expect((await (await server.as('technician2')).get(thumbnail)).status).toBe(403);

  const ids = desk.get(desk.session.heldWork).map(({ id }) => id);
  await desk.session.settleHeldWork('accept', { complaintId: jobId, ids });
  await expectReceived(server, phone, [photo]);
});

test('an upload has five retries, which time offline does not use, and then waits for Retry', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { media } = phone.session;
  const photo = await makePhoto();
  let onPut: () => unknown = phone.goOffline;
  const puts = watchPuts(phone, () => onPut());
  async function tryTenTimes() {
    for (let time = 0; time < 10; time += 1) await media.send();
  }

  await capture(phone, photo);
  await expect.poll(() => puts).toHaveLength(1);
  await tryTenTimes();
  expect(uploadsOn(phone)).toMatchObject([{ state: 'queued', failures: 0 }]);

  onPut = () => new Response(null, { status: 507 });
  await phone.goOnline();
  await tryTenTimes();
  expect(puts.slice(1)).toHaveLength(1 + 5);
  expect(uploadsOn(phone)).toMatchObject([
    { state: 'failed', refusal: { code: 'media-disk-full' } },
  ]);

  onPut = () => {};
  await media.retry(uploadsOn(phone)[0]);
  await expectReceived(server, phone, [photo]);
});

test('a photo and a work log overtake a video, and a video can wait for Wi-Fi', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { media, submit, sync } = phone.session;
  const [video, photo] = [await makeVideo({ sizeBytes: MEGABYTE }), await makePhoto()];
  const puts = watchPuts(phone, async (count) => {
    if (count === 2) phone.platform.setNetwork({ metered: true });
    if (count > 1) return;
    await capture(phone, photo);
    await submit('addWorkLog', newLog(jobId));
    await sync();
  });
  await media.setVideosWaitForWifi(true);
  await capture(phone, video);

  await expect.poll(() => uploadsOn(phone)).toMatchObject([{ state: 'waiting-for-wifi' }]);
  await media.send();
  expect(puts.slice(1)).toMatchObject([{ length: photo.length }]);
  expect(phone.unsent()).toEqual([]);

  phone.platform.setNetwork({ metered: false });
  await expectReceived(server, phone, [video, photo]);
});

test('deleting an item ends its upload, whoever deletes it', async ({ server, openPhone }) => {
  const phone = await openPhone('technician');
  const { media } = phone.session;
  const lastItem = () => ({ id: phone.complaint(jobId).evidence.at(-1).id, complaintId: jobId });
  const puts = watchPuts(phone);
  await media.setVideosWaitForWifi(true);
  phone.platform.setNetwork({ metered: true });
  await capture(phone, await makeVideo());
  await phone.session.sync();
  phone.goOffline();
  await (await server.as('supervisor')).command('deleteEvidence', lastItem());
  await capture(phone, await makePhoto());
  await phone.session.submit('deleteEvidence', lastItem());

  phone.platform.setNetwork({ connected: true, metered: false });
  await expectReceived(server, phone, []);
  expect(puts).toEqual([]);
});

test('a photo whose deletion is refused still uploads', async ({ server, openPhone }) => {
  const [phone, supervisor] = await Promise.all([openPhone('technician'), server.as('supervisor')]);
  const photo = await makePhoto();
  const puts = watchPuts(phone, (count) => count === 1 && phone.goOffline());
  await capture(phone, photo, { tag: 'replacement' });
  await expect.poll(() => puts).toHaveLength(1);
  const item = { id: uploadsOn(phone)[0].input.id, complaintId: jobId };
  await phone.session.submit('deleteEvidence', item);
  await supervisor.command('recordReplacement', newSwap(item, 'INV-31877', 'INV-90001'));

  await phone.goOnline();

  expect(phone.unsent()).toMatchObject([{ refusal: { code: 'evidence-cited' } }]);
  await expectReceived(server, phone, [photo]);
});

test('a photo whose queue entry was corrupted in storage still uploads', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  const photo = await makePhoto();
  phone.goOffline();
  await capture(phone, photo);
  await phone.client.close();
  const uploadKey = [...platform.disk.keys()].find((key) => key.includes('/uploads/'));
  platform.disk.set(uploadKey, '{"format":');

  const relaunched = await openPhone(undefined, platform);
  await relaunched.goOnline();

  await expectReceived(server, relaunched, [photo]);
});

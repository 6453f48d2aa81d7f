import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { newPhoto } from '../support/field-work';
import { makeHeic, makePhoto, makeVideo, MEGABYTE } from '../support/media-files';
import { newSignOff, userId } from '../support/sample';
import { test } from './fixtures';
import { capture, expectReceived, filesOn, jobId, uploadsOn } from './media-phone';

test('a file over a limit, or that is no photo or video, is refused on the spot', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  phone.goOffline();
  const refusals = [
    await capture(phone, await makePhoto(15 * MEGABYTE + 1)),
    await capture(phone, await makeVideo(), { durationSeconds: 61 }),
    await capture(phone, Buffer.from('%PDF-1.7 Service manual')),
    await capture(phone, Buffer.alloc(0)),
  ];

  expect(refusals).toMatchObject([
    { detail: 'Photos can be up to 15 MB' },
    { detail: 'Videos can be up to 60 seconds' },
    { code: 'not-media' },
    { code: 'not-media' },
  ]);
  expect([...phone.unsent(), ...uploadsOn(phone), ...filesOn(phone, '/originals/')]).toEqual([]);

  await capture(phone, makeHeic(), { source: 'gallery', lat: 18.5, lng: 73.8 });
  const picked = { kind: 'photo', mediaType: 'image/heic', source: 'gallery', lat: null };
  expect(phone.complaint(jobId).evidence.at(-1)).toMatchObject(picked);
});

test('a full phone gives up its copies for an original, and otherwise says "Not saved"', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { files, storage } = phone.platform;
  const { write } = files;
  const full = () => Promise.reject(new Error('No space left on device'));
  await phone.session.media.picture(phone.complaint(jobId).evidence[0]);
  phone.goOffline();

  const hasRoomFor = (path) => path.includes('/originals/') && files.contents.size === 0;
  files.write = (path, bytes) => (hasRoomFor(path) ? write(path, bytes) : full());
  expect(await capture(phone, await makePhoto())).toBeUndefined();
  expect(await capture(phone, await makePhoto())).toMatchObject({ code: 'not-saved' });

  files.write = write;
  storage.setMany = full;
  expect(await capture(phone, await makePhoto())).toMatchObject({ code: 'not-saved' });
  expect([phone.unsent().length, uploadsOn(phone).length]).toEqual([1, 1]);
});

test('of two phones adding the 30th item, one is refused and keeps its photo until it discards', async ({
  server,
  openPhone,
}) => {
  const technician = await server.as('technician');
  const held = (await technician.complaint(jobId)).evidence.length;
  for (let count = held; count < 29; count += 1) {
    await technician.command('addEvidence', newPhoto(jobId));
  }
  const phones = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  for (const phone of phones) {
    phone.goOffline();
    expect(await capture(phone, await makePhoto())).toBeUndefined();
  }
  const refusal = { detail: 'A complaint can hold up to 30 photos and videos' };
  expect(await capture(phones[0], await makePhoto())).toMatchObject(refusal);

  await Promise.all(phones.map((phone) => phone.goOnline().then(phone.session.media.send)));
  const { evidence } = await technician.complaint(jobId);
  expect(evidence).toHaveLength(30);
  expect(evidence.at(-1).uploadState).toBe('done');

  const loser = phones.find((phone) => phone.unsent().length > 0);
  expect(loser.unsent()).toMatchObject([{ state: 'refused', refusal }]);
  expect(filesOn(loser, '/originals/')).toHaveLength(1);
  await loser.session.discard(loser.unsent()[0]);
  await expectReceived(server, loser, []);
});

test('case 14: pictures stay for use offline, and leave the phone with their complaint', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { media } = phone.session;
  const [photo, signOff] = [await makePhoto(), await newSignOff(jobId)];
  async function expectPictures() {
    const { evidence, signOffs } = phone.complaint(jobId);
    expect(await media.picture(signOffs[0])).toBe(`data:image/png;base64,${signOff.signaturePng}`);
    const jpeg = Buffer.from((await media.picture(evidence.at(-1))).split(',')[1], 'base64');
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 960, height: 1280 });
  }

  phone.goOffline();
  await capture(phone, photo);
  await phone.session.submit('recordSignOff', signOff);
  await expectPictures();

  await phone.goOnline();
  await expectReceived(server, phone, [photo]);
  const ids = [signOff.id, ...phone.complaint(jobId).evidence.map(({ id }) => id)];
  const copies = () => ids.flatMap((id) => filesOn(phone, id));
  await expect.poll(copies).toHaveLength(ids.length);
  phone.goOffline();
  await expectPictures();

  const handOver = { complaintId: jobId, assigneeId: userId('technician2') };
  await (await server.as('supervisor')).command('assignComplaint', handOver);
  await phone.goOnline();
  await expect.poll(copies).toEqual([]);
});

test('an offline phone sends no request for a picture that it has not cached', async ({
  openPhone,
}) => {
  // Pictures are prefetched only for the assignee, so the supervisor has none cached.
  const phone = await openPhone('supervisor');
  phone.goOffline();
  await phone.session.sync();
  const fetchSpy = vi.spyOn(phone.platform, 'fetch');
  const [photo] = phone.complaint(jobId).evidence;

  expect(await phone.session.media.picture(photo)).toBeUndefined();
  expect(fetchSpy).not.toHaveBeenCalledWith(expect.stringContaining(photo.id), expect.anything());
});

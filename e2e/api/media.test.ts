import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import { HOUR_MS, MINUTE_MS } from '@fsc/domain/time/calendar';
import { stagedPath, stagePiece } from '@fsc/server/media/staging';
import { tidyUploads } from '@fsc/server/media/waiting';
import sharp from 'sharp';
import { expect } from 'vitest';
import { newSwap } from '../support/field-work';
import { httpCaller } from '../support/http';
import { makeHeic, makePhoto, makeVideo, MEGABYTE, sha256Of } from '../support/media-files';
import { complaintId, userId } from '../support/sample';
import { beginUpload } from '../support/uploads';
import { test } from './fixtures';

const id = complaintId('inProgress');

async function setUp(server) {
  const [technician, supervisor] = await Promise.all(['technician', 'supervisor'].map(server.as));
  return {
    technician,
    supervisor,
    anyone: httpCaller(server.url),
    begin: (bytes, fields = {}) =>
      beginUpload(server.url, technician, bytes, { complaintId: id, ...fields }),
    stateOf: async ({ item }) => {
      const { evidence } = await supervisor.complaint(item.complaintId);
      return evidence.find((each) => each.id === item.id).uploadState;
    },
    servedHashOf: async (upload) => sha256Of((await supervisor.get(upload.path())).body),
    filesOf: async ({ item }) => {
      const names = await readdir(server.services.settings.mediaDir, { recursive: true });
      return names.filter((name) => name.includes(item.id));
    },
  };
}

/** A PUT of the whole file that has sent only its first bytes so far. */
async function openPut(server, upload, firstBytes) {
  const headers = {
    authorization: `Bearer ${upload.ticket}`,
    'content-length': upload.item.sizeBytes,
  };
  const put = request(server.url + uploadPath(upload.item), { method: 'PUT', headers });
  put.on('error', () => {}).write(firstBytes);
  await expect.poll(upload.ask).toMatchObject({ offset: firstBytes.length });
  return put;
}

test('case 11: an upload cut at 60% is not done or served, and resumes at that byte', async ({
  server,
}) => {
  const { begin, supervisor, stateOf, servedHashOf, filesOf } = await setUp(server);
  const photo = await makePhoto(100_000);
  const upload = await begin(photo);
  (await openPut(server, upload, photo.subarray(0, 60_000))).destroy();

  expect(await stateOf(upload)).toBe('queued');
  for (const part of ['original', 'report', 'thumbnail']) {
    expect((await supervisor.get(upload.path(part))).body.detail).toBe('Photo not received');
  }
  expect((await upload.put(60_001)).body.code).toBe('upload-gap');
  expect((await upload.put(60_000, 70_000, photo)).body.code).toBe('upload-range');
  expect(await upload.ask()).toMatchObject({ offset: 60_000, done: false });

  expect((await upload.put(60_000)).body).toEqual({ offset: 100_000, done: true });
  expect(await stateOf(upload)).toBe('done');
  expect(await servedHashOf(upload)).toBe(sha256Of(photo));
  expect(await filesOf(upload)).toEqual([`complaints/${id}/${upload.item.id}.jpg`]);
});

test('repeated, concurrent and late PUTs store a file once, and never change it', async ({
  server,
}) => {
  const { begin, supervisor, servedHashOf } = await setUp(server);
  const photo = await makePhoto(MEGABYTE);
  const upload = await begin(photo);
  const before = await supervisor.complaint(id);
  const slow = await openPut(server, upload, photo.subarray(0, 1000));

  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => upload.put()));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);

  await once(slow.end(randomBytes(photo.length - 1000)), 'response');
  await upload.put(0, photo.length, randomBytes(photo.length));
  expect(await servedHashOf(upload)).toBe(sha256Of(photo));
  const { audit } = await supervisor.complaint(id);
  expect(audit.slice(before.audit.length)).toMatchObject([{ action: 'receiveEvidence' }]);
});

test('a file that is altered, mislabelled, too long or no media is never done', async ({
  server,
}) => {
  const { begin, supervisor, stateOf } = await setUp(server);
  const photo = await makePhoto();
  const video = { mediaType: 'video/mp4', durationSeconds: 5 };
  const attempts = [
    { code: 'upload-altered', bytes: photo, fields: { sha256: sha256Of(await makePhoto()) } },
    { code: 'wrong-media-type', bytes: await makeVideo() },
    { code: 'not-media', bytes: Buffer.from('<html><p>Service manual</p></html>') },
    { code: 'not-media', bytes: (await makeVideo()).subarray(0, 40), fields: video },
    { code: 'video-too-long', bytes: await makeVideo({ seconds: 61 }), fields: video },
  ];

  for (const { code, bytes, fields } of attempts) {
    const upload = await begin(bytes, fields);
    expect((await upload.put()).body).toMatchObject({ status: 400, code });
    expect(await upload.ask()).toMatchObject({ offset: 0, done: false });
    expect(await stateOf(upload)).toBe('queued');
    expect((await supervisor.get(upload.path())).status).toBe(404);
  }
  const fullMinute = await begin(await makeVideo({ seconds: 60 }), video);
  expect((await fullMinute.put()).body.done).toBe(true);
  await expect(begin(photo, { sizeBytes: 15 * MEGABYTE + 1 })).rejects.toThrow('up to 15 MB');
  await expect(begin(photo, { ...video, sizeBytes: 2 ** 40 })).rejects.toThrow('up to 200 MB');
});

test('copies are upright, and an original is a download that cannot run as a page', async ({
  server,
}) => {
  const { begin, supervisor, servedHashOf } = await setUp(server);
  const photo = await begin(await makePhoto());
  const heic = await begin(makeHeic(), { mediaType: 'image/heic' });
  await Promise.all([photo.put(), heic.put()]);
  const copy = async (size) => sharp((await supervisor.get(photo.path(size))).body).metadata();

  expect(await copy('thumbnail')).toMatchObject({ width: 300, height: 400 });
  expect(await copy('report')).toMatchObject({ width: 960, height: 1280 });
  expect(Object.fromEntries((await supervisor.get(photo.path())).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-disposition': 'attachment',
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect((await supervisor.get(heic.path('thumbnail'))).body.code).toBe('no-preview');
  expect(await servedHashOf(heic)).toBe(heic.item.sha256);
});

test('a link serves ranges, and links and tickets are good for one file and ten minutes', async ({
  server,
}) => {
  const { begin, supervisor, anyone } = await setUp(server);
  const mov = await makeVideo({ isMov: true });
  const video = await begin(mov, { mediaType: 'video/quicktime' });
  const photo = await begin(await makePhoto());
  await video.put();
  const link = (await supervisor.post(video.path('link'))).body.path;

  server.advanceClock(9 * MINUTE_MS);
  const reply = await anyone.get(link, { range: 'bytes=4-5' });
  expect(reply).toMatchObject({ status: 206, body: mov.subarray(4, 6) });
  expect(reply.headers.get('content-range')).toBe(`bytes 4-5/${mov.length}`);
  expect((await anyone.get(link, { range: `bytes=${mov.length}-` })).status).toBe(416);
  expect((await photo.put(0, 10)).status).toBe(200);

  const withOtherTicket = httpCaller(server.url, video.ticket);
  expect((await withOtherTicket.call('PUT', uploadPath(photo.item), mov)).status).toBe(403);
  expect((await withOtherTicket.get(video.path())).status).toBe(401);
  expect((await anyone.get(link.replace(video.item.id, photo.item.id))).status).toBe(403);
  expect((await supervisor.post(uploadPath(photo.item))).status).toBe(403);

  server.advanceClock(MINUTE_MS);
  expect((await anyone.get(link)).body).toMatchObject({ status: 403, code: 'link-expired' });
  expect((await photo.put(10)).body).toMatchObject({ status: 403, code: 'ticket-expired' });
});

test("case 15: the photos and signature of another technician's complaint are refused", async ({
  server,
}) => {
  const { supervisor, anyone } = await setUp(server);
  const { evidence, signOffs } = await supervisor.complaint(complaintId('resolved'));
  const photo = `/api/evidence/${evidence[0].id}`;
  const signature = `/api/sign-offs/${signOffs[0].id}/signature`;
  const outsiders = [await server.as('technician2'), await server.as('supervisor2')];

  for (const address of [`${photo}/original`, `${photo}/report`, `${photo}/thumbnail`, signature]) {
    const replies = await Promise.all(
      [supervisor, anyone, ...outsiders].map(({ get }) => get(address)),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 401, 403, 403]);
  }
  expect((await outsiders[0].post(`${photo}/link`)).status).toBe(403);
  expect(sha256Of((await supervisor.get(signature)).body)).toBe(signOffs[0].sha256);
  for (const unknown of [randomUUID(), 'no-id']) {
    expect((await supervisor.get(`/api/evidence/${unknown}/original`)).status).toBe(403);
  }
});

test('case 16: deactivating a user ends their upload ticket and media link at once', async ({
  server,
}) => {
  const { begin, technician, anyone } = await setUp(server);
  const upload = await begin(await makePhoto());
  const [photo] = (await technician.complaint(id)).evidence;
  const link = (await technician.post(`/api/evidence/${photo.id}/link`)).body.path;
  const statuses = async () => [(await upload.put(0, 10)).status, (await anyone.get(link)).status];
  expect(await statuses()).toEqual([200, 200]);

  await (await server.as('admin')).command('editUser', { id: userId('technician'), active: false });
  expect(await statuses()).toEqual([401, 401]);
});

test('an uploader who has lost the complaint can finish, but no longer look', async ({
  server,
}) => {
  const { begin, technician, supervisor, anyone, stateOf } = await setUp(server);
  const upload = await begin(await makePhoto());
  const [photo] = (await technician.complaint(id)).evidence;
  const link = (await technician.post(`/api/evidence/${photo.id}/link`)).body.path;
  await supervisor.command('assignComplaint', {
    complaintId: id,
    assigneeId: userId('technician2'),
  });

  expect(await upload.ask()).toMatchObject({ offset: 0, done: false });
  await upload.put();
  expect(await stateOf(upload)).toBe('done');
  expect((await technician.get(upload.path())).status).toBe(403);
  expect((await anyone.get(link)).status).toBe(403);
});

test('bytes that arrive after Close reach its viewers and leave its chain as it ended', async ({
  server,
  openPhone,
}) => {
  const { begin } = await setUp(server);
  const closedId = complaintId('resolved');
  const upload = await begin(await makePhoto(), { complaintId: closedId });
  const desk = await openPhone('supervisor');
  await desk.session.send('changeStatus', {
    complaintId: closedId,
    from: 'Resolved',
    to: 'Closed',
  });
  const { audit, auditHash, auditCount } = desk.complaint(closedId);

  await upload.put();
  await expect.poll(() => desk.complaint(closedId).evidence.at(-1).uploadState).toBe('done');
  expect(desk.complaint(closedId)).toMatchObject({
    status: 'Closed',
    audit,
    auditHash,
    auditCount,
  });
});

test('a delete removes the bytes and their copies, and leaves the hash in the audit trail', async ({
  server,
}) => {
  const { begin, technician, supervisor, filesOf } = await setUp(server);
  const [whole, half] = [await begin(await makePhoto()), await begin(await makePhoto())];
  await Promise.all([whole.put(), half.put(0, 500)]);
  await supervisor.get(whole.path('thumbnail'));
  const remove = (caller, item) =>
    caller.command('deleteEvidence', { id: item.id, complaintId: item.complaintId });

  for (const [caller, upload] of [
    [technician, whole],
    [supervisor, half],
  ]) {
    expect(await filesOf(upload)).not.toEqual([]);
    await remove(caller, upload.item);
    expect(await filesOf(upload)).toEqual([]);
    expect((await upload.put()).body.code).toBe('evidence-deleted');
    expect((await supervisor.complaint(id)).audit.at(-1)).toMatchObject({
      actorId: caller.user.id,
      detail: `Defect photo, SHA-256 ${upload.item.sha256}`,
    });
  }

  const notTheirs = await beginUpload(server.url, supervisor, await makePhoto(), {
    complaintId: id,
  });
  expect((await remove(technician, notTheirs.item)).body.code).toBe('not-permitted');
  const [afterClose] = (await supervisor.complaint(complaintId('closedWithSwap'))).evidence;
  expect((await remove(supervisor, afterClose)).body.code).toBe('complaint-closed');

  const cited = await begin(await makePhoto(), { tag: 'replacement' });
  const { serialNo } = (await supervisor.complaint(id)).unit;
  await technician.command('recordReplacement', newSwap(cited.item, serialNo, 'NEW-123456'));
  expect((await remove(supervisor, cited.item)).body.code).toBe('evidence-cited');
});

// Every write to Linux's /dev/full fails as it does on a full disk.
test.runIf(existsSync('/dev/full'))(
  'a full media disk says "Not saved", and the upload works once there is room',
  async ({ server }) => {
    const { begin, stateOf } = await setUp(server);
    const upload = await begin(await makePhoto(2 * MEGABYTE));
    const partial = stagedPath(server.services.media, upload.item, 'partial');
    await mkdir(path.dirname(partial), { recursive: true });
    await symlink('/dev/full', partial);
    server.services.log.level = 'silent';

    const { body } = await upload.put();
    expect(body).toMatchObject({ status: 507, detail: expect.stringMatching(/^Not saved/) });
    expect(await stateOf(upload)).toBe('queued');

    await rm(partial);
    await upload.put();
    expect(await stateOf(upload)).toBe('done');
  },
);

test('a file that arrived whole but was never checked needs only its last byte again', async ({
  server,
}) => {
  const { begin } = await setUp(server);
  const photo = await makePhoto();
  const upload = await begin(photo);
  await stagePiece(server.services.media, upload.item, {
    start: 0,
    end: photo.length,
    bytes: [photo],
  });

  expect(await upload.ask()).toMatchObject({ offset: photo.length - 1, done: false });
  expect((await upload.put(photo.length - 1)).body.done).toBe(true);
});

test('the bytes of an upload are kept for 30 days after it last moved', async ({ server }) => {
  const { begin, filesOf } = await setUp(server);
  const upload = await begin(await makePhoto());
  await upload.put(0, 500);
  async function partialsAfter(days) {
    server.advanceClock(days * 24 * HOUR_MS);
    await tidyUploads(server.services);
    return (await filesOf(upload)).filter((name) => name.endsWith('.partial'));
  }

  expect(await partialsAfter(29)).toHaveLength(1);
  expect(await partialsAfter(2)).toEqual([]);
});

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import { HOUR_MS } from '@fsc/domain/time/calendar';
import { stagedPath, stagePiece } from '@fsc/server/media/staging';
import { tidyUploads } from '@fsc/server/media/waiting';
import { expect } from 'vitest';
import { newSwap } from '../support/field-work';
import { makePhoto, makeVideo, MEGABYTE, sha256Of } from '../support/media-files';
import { complaintId } from '../support/sample';
import { beginUpload } from '../support/uploads';
import { test } from './fixtures';
import { id, setUp } from './media-setup';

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

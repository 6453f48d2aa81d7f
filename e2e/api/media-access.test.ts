import { randomUUID } from 'node:crypto';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import sharp from 'sharp';
import { expect } from 'vitest';
import { httpCaller } from '../support/http';
import { makeHeic, makePhoto, makeVideo, sha256Of } from '../support/media-files';
import { complaintId, userId } from '../support/sample';
import { test } from './fixtures';
import { id, setUp } from './media-setup';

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

test('an id in upper case, as uuidgen prints it, names the same item in every address', async ({
  server,
}) => {
  const { begin, servedHashOf } = await setUp(server);
  const upload = await begin(await makePhoto(), { id: crypto.randomUUID().toUpperCase() });
  expect((await upload.put()).body.done).toBe(true);
  expect(await servedHashOf(upload)).toBe(upload.item.sha256);
});

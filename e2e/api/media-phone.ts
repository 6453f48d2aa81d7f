import { expect } from 'vitest';
import { sha256Of } from '../support/media-files';
import { complaintId } from '../support/sample';

export const jobId = complaintId('inProgress');

export const uploadsOn = (phone) => phone.get(phone.session.media.uploads);

export const filesOn = (phone, part: string) =>
  [...phone.platform.files.contents.keys()].filter((path) => path.includes(part));

export function capture(phone, bytes: Uint8Array, facts = {}) {
  const file = phone.platform.files.temporary(bytes);
  return phone.session.media.add({
    file,
    complaintId: jobId,
    tag: 'repair',
    source: 'camera',
    ...facts,
  });
}

/** Waits until the phone has nothing left to send, and checks that the server serves each file. */
export async function expectReceived(server, phone, files: Uint8Array[]) {
  await expect.poll(() => [...uploadsOn(phone), ...filesOn(phone, '/originals/')]).toEqual([]);
  const supervisor = await server.as('supervisor');
  const { evidence } = await supervisor.complaint(jobId);

  for (const sha256 of files.map(sha256Of)) {
    const items = evidence.filter((item) => item.sha256 === sha256);
    expect(items).toMatchObject([{ uploadState: 'done' }]);
    const served = await supervisor.get(`/api/evidence/${items[0].id}/original`);
    expect(sha256Of(served.body)).toBe(sha256);
  }
}

/** Lists the phone's PUTs. `before` runs ahead of each, and can answer or fail in its place. */
export function watchPuts({ platform }, before: (count: number) => unknown = () => {}) {
  const puts: { url: string; length: number }[] = [];
  const { fetch } = platform;
  platform.fetch = async (url, init) => {
    if (init.method !== 'PUT') return fetch(url, init);
    const answer = await before(puts.push({ url, length: init.body.length }));
    return answer instanceof Response ? answer : fetch(url, init);
  };
  return puts;
}

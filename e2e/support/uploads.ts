import { randomUUID } from 'node:crypto';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import { httpCaller } from './http';
import { sha256Of } from './media-files';

/** Adds an item over HTTP and gets its ticket, as an integrator would. */
export async function beginUpload(serverUrl: string, caller, bytes: Uint8Array, fields: object) {
  const item = {
    id: randomUUID(),
    complaintId: '',
    tag: 'defect',
    source: 'camera',
    mediaType: 'image/jpeg',
    sha256: sha256Of(bytes),
    sizeBytes: bytes.length,
    ...fields,
  };
  const added = await caller.command('addEvidence', item);
  if (added.status !== 200) throw new Error(added.body.detail);

  const ask = async () => (await caller.post(uploadPath(item))).body;
  const { ticket } = await ask();

  return {
    item,
    ticket,
    ask,
    path: (part = 'original') => `/api/evidence/${item.id}/${part}`,
    put: (start = 0, end = bytes.length, body = bytes.subarray(start, end)) =>
      httpCaller(serverUrl, ticket).call('PUT', uploadPath(item), body, {
        'content-type': item.mediaType,
        'content-range': `bytes ${start}-${end - 1}/${bytes.length}`,
      }),
  };
}

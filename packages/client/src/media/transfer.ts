import { uploadPath, type UploadGrant, type UploadProgress } from '@fsc/domain/evidence/transfer';
import { isRefusal, RefusalError, refuse, type Refusal } from '@fsc/domain/refusals';
import { fetchWithin, readReply } from '../http/transport';
import type { Workspace } from '../workspace';
import { FIRST_PIECE_BYTES, nextPieceBytes } from './piece-size';
import type { Queue, Upload } from './queue';

const WITHOUT_PROGRESS_MS = 10_000;
const diskFull = refuse('media-disk-full');

function putPiece(
  workspace: Workspace,
  { input }: Upload,
  { ticket, offset }: UploadGrant,
  body: Uint8Array<ArrayBuffer>,
): Promise<UploadProgress | Refusal> {
  return fetchWithin(workspace, {
    method: 'PUT',
    path: uploadPath(input),
    headers: {
      authorization: `Bearer ${ticket}`,
      'content-type': 'application/octet-stream',
      'content-range': `bytes ${offset}-${offset + body.length - 1}/${input.sizeBytes}`,
    },
    body,
    timeoutMs: WITHOUT_PROGRESS_MS,
    read: async (response) =>
      response.status === diskFull.status ? diskFull : readReply<UploadProgress>(response),
  }).catch((error) => (error instanceof RefusalError ? error.refusal : refuse('upload-stalled')));
}

/** The server has judged the whole file, so sending it again unasked would not help. */
export function isVerdict({ status, code }: Refusal): boolean {
  return status === 400 || code === 'not-permitted';
}

/**
 * Sends an upload from the byte that the server has reached, for as long as it is `stillNext`, and
 * tells whether it finished. It throws `Unreachable` only when the server is not answering at all.
 */
export async function transfer(
  workspace: Workspace,
  queue: Queue,
  upload: Upload,
  stillNext: () => boolean,
): Promise<boolean> {
  const { api, platform, store } = workspace;
  const { id, sizeBytes } = upload.input;
  const askForTicket = (): Promise<UploadGrant> => api.post(uploadPath(upload.input), undefined);

  let grant = await askForTicket();
  let pieceBytes = FIRST_PIECE_BYTES;
  let wasRenewed = false;
  const file = await platform.files.open(queue.originalPath(upload.input));

  while (!grant.done && stillNext()) {
    if (file?.size !== sizeBytes) throw new RefusalError('file-unreadable');
    const { offset } = grant;
    store.set(queue.progress, { id, fraction: offset / sizeBytes });

    const bytes = await file.read(offset, Math.min(pieceBytes, sizeBytes - offset));
    const startedAt = performance.now();
    const answer = await putPiece(workspace, upload, grant, bytes);
    pieceBytes = nextPieceBytes(pieceBytes, performance.now() - startedAt);

    if (!isRefusal(answer)) {
      grant = { ...grant, ...answer };
      wasRenewed = false;
      continue;
    }
    if (isVerdict(answer)) throw new RefusalError(answer);
    if (!stillNext()) break;

    // The server keeps what arrived before a cut or a timeout. If anything did, that is progress.
    grant = await askForTicket();
    const isRenewal: boolean = answer.code === 'ticket-expired' && !wasRenewed;
    if (grant.offset <= offset && !isRenewal) throw new RefusalError(answer);
    wasRenewed = isRenewal;
  }
  return grant.done;
}

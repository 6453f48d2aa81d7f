import type { SignedInUser } from '../accounts/user';
import type { CatalogueName, Catalogues } from '../catalogues/records';
import type { ComplaintDocument } from '../complaints/document';
import type { HeldWorkDocument } from '../held-work/document';
import type { Notification, NotificationPayload } from '../notifications/notification';
import type { Organisation } from '../organisation';
import type { Refusal } from '../refusals';
import type { Instant } from '../time/calendar';

export const syncLimits = {
  commandsPerRequest: 200,
  documentsPerReply: 250,
  complaintsPerDevice: 1000,
} as const;

/** A command on its way to the server. */
export interface Envelope {
  /** A repeated key gets the first answer. */
  key: string;
  name: string;
  input: object;
  /** When it happened, by the device's corrected clock. */
  at: Instant;
}

export type Outcome =
  | { outcome: 'applied'; complaintId?: string; ticketNo?: string | null }
  /** Its author can no longer work on the complaint, so it awaits a supervisor. */
  | { outcome: 'held'; heldWorkId: string }
  | { outcome: 'refused'; refusal: Refusal }
  /** A bug on the server. Nothing was saved, so the same key can be tried again. */
  | { outcome: 'failed'; refusal: Refusal }
  /** Not tried, because it depends on an earlier command that did not go through. */
  | { outcome: 'waiting' };

/** A random number, compared only for equality, so that a restored backup still converges. */
export type Version = number;

export type DocumentBody =
  ComplaintDocument | HeldWorkDocument | Notification[] | Catalogues[CatalogueName][];

/** The unit of sync: a complaint, a piece of held work, the inbox or one page of a catalogue. */
export interface SyncDocument<Body = DocumentBody> {
  /** `complaints/{id}`, `heldWork/{id}`, `inbox/` or `{catalogue}/{page}`. */
  key: string;
  version: Version;
  body: Body;
}

export const INBOX_KEY = 'inbox/';

export function complaintKey(complaintId: string): string {
  return `complaints/${complaintId}`;
}

export function splitKey(key: string): [kind: string, id: string] {
  const [kind = '', id = ''] = key.split('/');
  return [kind, id];
}

export const DIGEST_MODULUS = 2 ** 48;

/** Versions are random, so their sum tells two sets of documents apart, in any order. */
export function digestOf(versions: Iterable<Version>): number {
  let digest = 0;
  for (const version of versions) digest = (digest + version) % DIGEST_MODULUS;
  return digest;
}

export interface SyncRequest {
  commands?: Envelope[];
  /** Complaints with unsent work, which the device holds however old they are. */
  keep?: string[];
  /** Other complaints that `commands` change through a shared customer or unit. The reply includes them. */
  refresh?: string[];
  /** What the device holds, by key. Sent only after digests differed. */
  versions?: Record<string, Version>;
}

export interface SyncReply {
  serverTime: Instant;
  user: SignedInUser;
  organisation: Organisation;
  /** One for each command, in the order sent. */
  outcomes: Outcome[];
  documents: SyncDocument[];
  removed: string[];
  /** The digest of all that the device should hold. If its own differs, it sends its versions. */
  digest: number;
  /** More documents differ than fit in one reply. */
  more: boolean;
}

export const PING_INTERVAL_MS = 25_000;

/** The close code for a socket whose token or account is no longer good. */
export const SOCKET_REFUSED = 4401;

/** What the server sends over the live channel. */
export type LiveMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  /** Applies only on top of the version that it follows. On any other, it prompts a sync. */
  | { type: 'complaint'; follows: Version; document: SyncDocument<ComplaintDocument> }
  | { type: 'removed'; key: string }
  /** Something that the device holds, or should hold, has changed. */
  | { type: 'stale' }
  | { type: 'notification'; id: string; payload: NotificationPayload };

/** What a device sends over the live channel. The token is never part of the address. */
export type LiveRequest =
  { type: 'hello'; accessToken: string; deviceId: string } | { type: 'ping' };

/** Every way the product says no: a stable code, its HTTP status and the sentence people read. */
const catalogue = {
  'invalid-input': [400, 'Check what you entered'],
  'not-found': [404, 'There is nothing at this address'],
  'too-large': [413, 'That is too large to send'],
  'too-many-requests': [429, 'Too many requests. Wait a minute and try again'],
  'server-fault': [500, 'The server hit a fault. Nothing was changed. Try again'],
  'app-fault': [500, 'The app hit a fault. Close it and open it again'],
  'database-unavailable': [503, 'The server cannot reach its database. Try again shortly'],
  'not-saved': [507, 'Not saved: the storage is full. Free some space and try again'],
  'download-failed': [
    503,
    'The download stopped. Check your connection and free space, then retry',
  ],
  'needs-connection': [503, 'This needs a connection. Try again when you are online'],

  'wrong-credentials': [401, 'Wrong username or password'],
  'sign-in-unreachable': [503, 'Cannot reach sign-in, retry'],
  'sign-in-required': [401, 'Sign in again'],
  'account-deactivated': [401, 'This account is deactivated. Contact your admin'],
  'too-many-guesses': [429, 'Too many sign-in attempts. Wait 15 minutes and try again'],
  'wrong-password': [400, 'That is not your current password'],
  'password-change-required': [403, 'Change your temporary password first'],
  'no-role': [403, 'Contact your admin'],
  'not-permitted': [403, 'Not permitted'],
  'username-in-use': [409, 'Username already in use'],
  'region-required': [400, 'Technicians and supervisors need a region'],
  'own-password': [409, 'Change your own password under More'],
  'last-admin': [409, 'The last active admin cannot be demoted or deactivated'],

  'unknown-command': [404, 'There is no command with this name'],
  'unknown-record': [409, 'That record no longer exists'],
  'id-in-use': [409, 'Another record already has this id'],
  'name-in-use': [409, 'Name already in use'],
  'code-in-use': [409, 'Code already in use'],
  'limits-crossed': [400, 'Highest value cannot be below the lowest'],
  'unknown-region': [400, 'Choose a region from the list'],
  'unknown-model': [400, 'Choose a model from the catalogue'],
  'unknown-part': [400, 'Choose a part from the catalogue'],

  'unreadable-file': [
    400,
    'This file cannot be read. Save it as CSV or as .xlsx, with no password',
  ],
  'import-too-large': [413, 'A file can hold up to 50 MB. Split it, or delete what is not needed'],
  'import-refused': [422, 'Nothing was imported'],
  'import-interrupted': [
    503,
    'The connection was lost. Check the file again to see if it was saved',
  ],
  'role-required': [400, 'A new user needs a role: technician, supervisor or admin'],
  'half-a-pin': [400, 'Give both latitude and longitude, or neither'],

  'unknown-serial': [400, 'No unit has this serial'],
  'serial-in-use': [409, 'Serial already in use'],
  'warranty-before-install': [400, 'Warranty cannot end before the install date'],
  'customer-changed': [409, 'This complaint has moved to another customer'],

  'complaint-closed': [409, 'Closed complaints are read-only'],
  'invalid-assignee': [400, 'Choose an active technician or supervisor of this region'],
  'complaint-has-swap': [409, 'Void the swap before moving this complaint'],
  'status-conflict': [409, 'Status changed by another user'],
  reassigned: [409, 'The complaint was reassigned before this reached the server'],
  'invalid-transition': [409, 'That status change is not allowed'],
  'assignee-required': [409, 'Assign the complaint before starting it'],
  'sign-off-required': [409, 'Customer sign-off required'],
  'resolution-required': [409, 'Resolution log required'],
  'note-required': [400, 'Say why the complaint is reopened'],
  'signature-required': [400, 'Draw a signature on the pad'],
  'signature-not-captured': [400, 'The signature could not be saved. Try again'],

  'visit-started': [409, 'This visit has already started'],
  'visit-not-started': [409, 'Check in before checking out'],
  'visit-finished': [409, 'This visit is already checked out'],
  'visit-cancelled': [409, 'This visit was cancelled'],

  'photo-too-large': [400, 'Photos can be up to 15 MB'],
  'video-too-large': [400, 'Videos can be up to 200 MB'],
  'video-too-long': [400, 'Videos can be up to 60 seconds'],
  'too-much-evidence': [409, 'A complaint can hold up to 30 photos and videos'],
  'evidence-cited': [409, 'A replacement cites this photo, so it cannot be deleted'],
  'evidence-deleted': [410, 'This photo or video has been deleted'],
  'not-media': [
    400,
    'That file is not a photo or video. Use JPEG, PNG, WebP, HEIC, MP4, MOV or WebM',
  ],
  'wrong-media-type': [400, 'The file is not of the type that it was added as'],
  'file-unreadable': [400, 'The file is missing from this device, or cannot be read'],
  'upload-altered': [400, 'The uploaded file does not match the hash taken at capture'],
  'upload-range': [400, 'Content-Range must match the body and the size of the file'],
  'upload-gap': [409, 'Earlier bytes have not arrived. Ask for a ticket to learn where to resume'],
  'upload-stalled': [408, 'The upload stopped making progress'],
  'ticket-expired': [403, 'This upload ticket has expired. Ask for a new one'],
  'link-expired': [403, 'This link has expired. Open the item again in the app'],
  'media-disk-full': [507, "Not saved: the server's storage is full. Contact your admin"],
  'photo-not-received': [404, 'Photo not received'],
  'video-not-received': [404, 'Video not received'],
  'no-preview': [404, 'This file has no preview. Download the original'],
  'file-missing': [404, "The file is missing from the server's storage. Contact your admin"],

  'not-claimable': [409, 'Only a swap under warranty that was not voided can be claimed'],
  'claim-reference-required': [400, "Enter the manufacturer's reference for this claim"],
  'print-failed': [500, 'The report could not be made. Free some space and try again'],

  'request-decided': [409, 'This part request has already been decided'],
  'request-not-approved': [409, 'This part request is not approved'],
  'request-finished': [409, 'This part request is already installed, rejected or cancelled'],
  'wrong-old-serial': [409, "Old serial is not this unit's current serial"],
  'replacement-photo-required': [400, 'Attach a photo tagged replacement'],
  'swap-not-latest': [409, "Only the unit's latest swap can be voided"],
} as const satisfies Record<string, readonly [status: number, detail: string]>;

export type RefusalCode = keyof typeof catalogue;

export interface Refusal {
  code: RefusalCode;
  status: number;
  detail: string;
  /** Sentences to show beside form fields, by dotted field path. */
  fields?: Record<string, string>;
}

/** Builds a refusal. With `field`, forms show its sentence beside that field. */
export function refuse(code: RefusalCode, field?: string): Refusal {
  const [status, detail] = catalogue[code];
  return field ? { code, status, detail, fields: { [field]: detail } } : { code, status, detail };
}

export function isRefusal(value: object): value is Refusal {
  return 'code' in value && 'status' in value && 'detail' in value;
}

/** Carries a refusal through code that reports failure by throwing. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(reason: Refusal | RefusalCode) {
    const refusal = typeof reason === 'string' ? refuse(reason) : reason;
    super(refusal.detail);
    this.refusal = refusal;
  }
}

import { chunk } from 'es-toolkit';
import { evidenceTagLabels, type Evidence } from '../evidence/evidence';
import { currentSignOff, NOT_SIGNED_BY_CUSTOMER } from '../sign-off/sign-off';
import { aside, facts, flag, section, typed } from './blocks';
import { html, type Content, type Html } from './html';
import { when, type ReportSource } from './source';

/** Beyond this the pictures are set smaller, so that all 30 fit on one page. */
const MOST_AT_FULL_SIZE = 16;

function frame(picture: string | undefined, description: string, otherwise: Content): Html {
  return picture
    ? html`<img class="frame" src="${picture}" alt="${description}" />`
    : html`<div class="frame">${otherwise}</div>`;
}

function inPlaceOfPicture({ kind, uploadState }: Evidence): Content {
  const noun = kind === 'photo' ? 'Photo' : 'Video';
  return uploadState === 'done' ? `${noun} on file` : flag(`${noun} not received`);
}

function figure(source: ReportSource, item: Evidence, number: number): Html {
  const caption = `${number}. ${evidenceTagLabels[item.tag]}`;
  return html`<figure>
    ${frame(source.pictures.get(item.id), caption, inPlaceOfPicture(item))}
    <figcaption>
      <b>${caption}</b>${item.source === 'gallery' && ' · gallery'}
      ${aside(when(source, item.capturedAt))}
    </figcaption>
  </figure>`;
}

export function photosSection(source: ReportSource): Content {
  const figures = source.complaint.evidence.map((item, index) => figure(source, item, index + 1));
  const across = figures.length > MOST_AT_FULL_SIZE ? 5 : 4;
  // Each row is its own block, since print engines break a wrapping grid through its pictures.
  const rows = chunk(figures, across).map(
    (row) => html`<div class="photos across-${across}">${row}</div>`,
  );
  return rows.length > 0 && section('Photos and videos', rows);
}

export function signOffSection(source: ReportSource): Html {
  const signOff = currentSignOff(source.complaint);
  if (!signOff) return section('Sign-off', html`<p>Not signed yet.</p>`);

  const { id, customerName, unsignedReason, remark, signedAt } = signOff;
  const details = facts({
    Customer: unsignedReason ? flag(NOT_SIGNED_BY_CUSTOMER) : typed(customerName),
    Reason: typed(unsignedReason),
    Supervisor: unsignedReason && typed(customerName),
    Signed: when(source, signedAt),
    Remark: typed(remark),
  });
  const signature = frame(source.pictures.get(id), 'Signature', 'Signature on file');
  return section(
    'Sign-off',
    html`<div class="pair">
      <div>${details}</div>
      ${signature}
    </div>`,
  );
}

/** The server's hash does not cover unsent work, so it is never printed beside any. */
export function auditSeal({ complaint, isSynced }: ReportSource): Html {
  if (!isSynced || !complaint.auditHash) {
    return html`Audit trail: ${flag('not yet synced')}. Some of this work is only on the device.`;
  }
  return html`Audit trail at event ${complaint.auditCount}: <code>${complaint.auditHash}</code>`;
}

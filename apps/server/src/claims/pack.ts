import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import type { Part, ProductModel } from '@fsc/domain/catalogues/records';
import type { ClaimCard } from '@fsc/domain/claims/queue';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { serviceReport } from '@fsc/domain/report/service-report';
import { gatherPictures, type ReportSource } from '@fsc/domain/report/source';
import { makeZip } from 'client-zip';
import { invariant } from 'es-toolkit';
import sql from 'sql-template-tag';
import { hashedText, type AuditEvent } from '../audit/chain';
import { chainJson } from '../audit/chain-sql';
import { complaintsWithSites, documentJson } from '../complaints/document-sql';
import { fieldsOf, jsonArray } from '../database/json';
import type { MediaStore } from '../media/store';
import type { Services } from '../services';
import { claimFacts, evidencePath, PACK_README } from './pack-texts';

type Entry = { name: string; sha256: string } & ({ text: string } | { key: string });

interface Loaded {
  complaint: ComplaintDocument;
  chain: AuditEvent[];
  models: ProductModel[];
  parts: Part[];
}

/** One statement, so that the hash on the report is that of the pack's last event. */
async function load({ db }: Services, complaintId: string): Promise<Loaded> {
  const [loaded] = await db.rows<Loaded>(sql`
    select ${documentJson} as complaint, ${chainJson} as chain,
      ${jsonArray(sql`
        select ${fieldsOf('models', 'm')} from models m
        where m.id in (u.model_id, (c.snapshot #>> '{unit,modelId}')::uuid)`)} as models,
      ${jsonArray(sql`
        select ${fieldsOf('parts', 'p')} from parts p
        where p.id in (select part_id from part_requests where complaint_id = c.id)`)} as parts
    from ${complaintsWithSites} where c.id = ${complaintId}`);
  invariant(loaded, 'A claim always has its complaint');
  return loaded;
}

async function reportSourceOf(
  { media, settings, clock }: Services,
  { complaint, models, parts }: Loaded,
): Promise<ReportSource> {
  const pictures = await gatherPictures(complaint, async (item) => {
    const jpeg = await media.picture(
      'objectKey' in item ? item.objectKey : item.signatureKey,
      'report',
    );
    return jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  });
  return {
    complaint,
    organisation: settings.organisation,
    models: new Map(models.map((model) => [model.id, model])),
    parts: new Map(parts.map((part) => [part.id, part])),
    pictures,
    isSynced: true,
    madeAt: clock.now(),
  };
}

function written(name: string, text: string): Entry {
  return { name, text, sha256: hash('sha256', text) };
}

/** These carry the hash recorded at the time, so whatever changed since fails the reader's check. */
function recorded({ complaint, chain }: Loaded): Entry[] {
  const digits = Math.max(3, String(complaint.auditCount).length);
  const events = chain.map(({ hash: sha256, ...event }) => ({
    name: `audit/${String(event.seq).padStart(digits, '0')}.json`,
    text: hashedText(event),
    sha256,
  }));
  const signatures = complaint.signOffs.map(({ signatureKey: key, sha256 }, index) => ({
    name: `signatures/${index + 1}.png`,
    key,
    sha256,
  }));
  const evidence = complaint.evidence.flatMap((item, index) => {
    const entry = { name: evidencePath(item, index), key: item.objectKey, sha256: item.sha256 };
    return item.uploadState === 'done' ? [entry] : [];
  });
  return [...events, ...signatures, ...evidence];
}

/** Opens one file at a time, as the download asks for it. A lost file is listed but not packed. */
function* zipInputs(
  media: MediaStore,
  entries: Entry[],
): Generator<{ name: string; input: string | Readable }> {
  const sums = entries.map(({ sha256, name }) => `${sha256}  ${name}\n`);
  yield { name: 'SHA256SUMS', input: sums.join('') };

  for (const entry of entries) {
    if ('text' in entry) {
      yield { name: entry.name, input: entry.text };
    } else if (existsSync(media.pathOf(entry.key))) {
      const input = media.read(entry.key);
      try {
        yield { name: entry.name, input };
      } finally {
        input.destroy();
      }
    }
  }
}

/** The ZIP that goes to the manufacturer. The caller has checked who is asking. */
export async function claimPack(services: Services, claim: ClaimCard): Promise<Readable> {
  const loaded = await load(services, claim.complaintId);
  const source = await reportSourceOf(services, loaded);
  const entries = [
    written('README.txt', PACK_README),
    written('report.html', serviceReport(source)),
    written('claim.json', claimFacts(claim, source)),
    ...recorded(loaded),
  ];
  return Readable.fromWeb(makeZip(zipInputs(services.media, entries)));
}

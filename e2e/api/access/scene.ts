import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import sql from 'sql-template-tag';
import { newPhoto } from '../../support/field-work';
import { httpCaller } from '../../support/http';
import { makePhoto, sha256Of } from '../../support/media-files';
import { complaintId, newSignOff, userId } from '../../support/sample';
import type { TestServer } from '../../support/server';
import { beginUpload } from '../../support/uploads';

export const pune = sampleId('region', 'Pune');

/** In-Progress, with its customer's name and the start of its description. */
export const job = complaintId('inProgress');
export const CUSTOMER = 'Green Meadows Housing Society';
export const DESCRIPTION = 'The inverter trips';
export const customerId = sampleId('customer', CUSTOMER);
export const unitId = sampleId('unit', 'INV-31877');

export const onJob = (fields = {}) => ({ id: randomUUID(), complaintId: job, ...fields });

// The job's records, which `setScene` makes.
export const plannedVisit = onJob();
export const startedVisit = onJob();
export const photo = onJob();
export const swapPhoto = onJob();
export const heldPhoto = onJob();
export const requestedPart = onJob();
export const approvedPart = onJob();
export const swap = onJob();
export const signOff = onJob();

export const plannedAt = '2100-01-01T10:00:00Z';
export const fuse = { partId: sampleId('part', 'FUSE-15'), qty: 1, reason: 'Blown' };

async function holdPhoto(server: TestServer, author, bytes: Buffer) {
  const input = {
    ...newPhoto(job),
    ...heldPhoto,
    sha256: sha256Of(bytes),
    sizeBytes: bytes.length,
  };
  await author.post('/api/sync', { commands: [{ key: input.id, name: 'addEvidence', input }] });
  const { ticket } = (await author.post(uploadPath(input))).body;
  await httpCaller(server.url, ticket).call('PUT', uploadPath(input), bytes);
}

/** Gives the job one of everything, so that whoever is allowed a call gets a real success. */
export async function setScene(server: TestServer, { assignee, creator, supervisor }) {
  await server.services.db.rows(sql`
    update complaints set created_by = ${userId('newcomer')} where region_id = ${pune}`);

  const bytes = await makePhoto();
  await (await beginUpload(server.url, assignee, bytes, photo)).put();
  await holdPhoto(server, creator, bytes);
  await assignee.command('planVisit', { ...plannedVisit, plannedAt });
  await assignee.command('checkIn', startedVisit);
  await assignee.command('requestPart', { ...requestedPart, ...fuse });
  await assignee.command('requestPart', { ...approvedPart, ...fuse });
  await supervisor.command('decidePart', { ...approvedPart, status: 'approved' });
  await assignee.command('addEvidence', { ...newPhoto(job), ...swapPhoto });
  await assignee.command('recordReplacement', {
    ...swap,
    oldSerial: 'INV-31877',
    newSerial: 'INV-31878',
    evidenceIds: [swapPhoto.id],
  });
  await assignee.command('recordSignOff', await newSignOff(job, signOff));
  await assignee.command('addWorkLog', onJob({ type: 'resolution', text: 'Swapped the unit' }));
}

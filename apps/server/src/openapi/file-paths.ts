import {
  evidencePath,
  pictureSizes,
  signaturePath,
  uploadPath,
} from '@fsc/domain/evidence/transfer';
import { complaintFilters } from '@fsc/domain/search/filter-schemas';
import { exportKinds, importKinds } from '@fsc/domain/transfers/kinds';
import { PROGRESS_TYPE } from '@fsc/domain/transfers/options';
import { plainOptions } from '../imports/options';
import { reply } from './replies';
import { answers, inPath, inQuery, json, object, oneOf, string } from './vocabulary';

const tags = ['Files'];
const fileBody = { required: true, content: { 'application/octet-stream': {} } };
const csv = { 'text/csv': {} };
const importKind = inPath('kind', oneOf(importKinds));

const original = answers('The bytes as they were captured', { 'image/*': {}, 'video/*': {} });

function picture(operationId: string, longestSide: number): object {
  const summary = `Get a copy of a photo, up to ${longestSide} px`;
  const responses = answers('An upright JPEG with no metadata', { 'image/jpeg': {} });
  return { get: { operationId, tags, summary, parameters: [inPath('id')], responses } };
}

export const filePaths = {
  '/api/imports/{kind}': {
    post: {
      operationId: 'importFile',
      tags,
      summary: 'Import a CSV or xlsx file, all of it or none',
      description: `\`column.NAME=HEADING\` matches a column and \`value.NAME=TEXT\` gives it one value. Errors in the file get 422, with the report's fields. \`Accept: ${PROGRESS_TYPE}\` streams progress.`,
      parameters: [importKind, ...inQuery(plainOptions)],
      requestBody: fileBody,
      responses: answers('What changed, or in a dry run would', json(reply('ImportReport'))),
    },
  },
  '/api/imports/{kind}/template.csv': {
    get: {
      operationId: 'importTemplate',
      tags,
      summary: 'Download a template',
      parameters: [importKind],
      responses: answers('The header row', csv),
    },
  },
  '/api/exports/{kind}.csv': {
    get: {
      operationId: 'exportRows',
      tags,
      summary: 'Export the rows that you may read',
      description: 'The filters apply to complaints and replacements.',
      parameters: [inPath('kind', oneOf(exportKinds)), ...inQuery(complaintFilters)],
      responses: answers('UTF-8, with a byte-order mark', csv),
    },
  },
  [uploadPath({ complaintId: '{complaintId}', id: '{id}' })]: {
    parameters: [inPath('complaintId'), inPath('id')],
    post: {
      operationId: 'startUpload',
      tags,
      summary: 'Get an upload ticket, after addEvidence',
      responses: answers('A ticket for 10 minutes, and where to resume', json(reply('Upload'))),
    },
    put: {
      operationId: 'upload',
      tags,
      summary: 'Send the file or its next piece, with the ticket as the bearer token',
      parameters: [{ name: 'Content-Range', in: 'header', schema: string }],
      requestBody: fileBody,
      responses: answers('How much has arrived', json(reply('Upload'))),
    },
  },
  [evidencePath('{id}', 'original')]: {
    get: {
      operationId: 'getEvidence',
      tags,
      summary: 'Download a photo or video',
      parameters: [inPath('id')],
      responses: original,
    },
  },
  [evidencePath('{id}', 'report')]: picture('getReportPicture', pictureSizes.report),
  [evidencePath('{id}', 'thumbnail')]: picture('getThumbnail', pictureSizes.thumbnail),
  [evidencePath('{id}', 'link')]: {
    parameters: [inPath('id')],
    post: {
      operationId: 'createEvidenceLink',
      tags,
      summary: 'Get an address for a player that cannot send a header',
      responses: answers('A path that works for 10 minutes', json(object({ path: string }))),
    },
    get: {
      operationId: 'followEvidenceLink',
      tags,
      summary: 'Download a photo or video by its link',
      security: [],
      parameters: [{ name: 'token', in: 'query', required: true, schema: string }],
      responses: original,
    },
  },
  [signaturePath('{id}')]: {
    get: {
      operationId: 'getSignature',
      tags,
      summary: "Download a sign-off's signature",
      parameters: [inPath('id')],
      responses: answers('The signature', { 'image/png': {} }),
    },
  },
};

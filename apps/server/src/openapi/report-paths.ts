import { claimFilters } from '@fsc/domain/claims/queue';
import { dashboardQuery } from '@fsc/domain/dashboard/dashboard';
import { reply } from './replies';
import {
  answers,
  arrayOf,
  inPath,
  inQuery,
  integer,
  json,
  object,
  orNull,
  string,
} from './vocabulary';

const tags = ['Claims and figures'];
const claimPage = object({ items: arrayOf(reply('Claim')), next: orNull(integer) });
const claimCount = object({ manufacturer: string, status: string, count: integer });

export const reportPaths = {
  '/api/claims': {
    get: {
      operationId: 'listClaims',
      tags,
      summary: 'List warranty claims',
      parameters: inQuery(claimFilters),
      responses: answers('Up to 50 claims', json(claimPage)),
    },
  },
  '/api/claims/counts': {
    get: {
      operationId: 'countClaims',
      tags,
      summary: 'Count warranty claims',
      responses: answers(
        'By manufacturer and status',
        json(object({ items: arrayOf(claimCount) })),
      ),
    },
  },
  '/api/claims/{id}': {
    get: {
      operationId: 'getClaim',
      tags,
      summary: "Read a claim, by its replacement's id",
      parameters: [inPath('id')],
      responses: answers('The claim', json(reply('Claim'))),
    },
  },
  '/api/claims/{id}/pack.zip': {
    get: {
      operationId: 'getClaimPack',
      tags,
      summary: "Download a claim's pack",
      parameters: [inPath('id')],
      responses: answers('The report, evidence and audit chain', { 'application/zip': {} }),
    },
  },
  '/api/dashboard': {
    get: {
      operationId: 'getDashboard',
      tags,
      summary: "Read a period's figures",
      parameters: inQuery(dashboardQuery),
      responses: answers('Over the complaints that you may read', json(reply('Dashboard'))),
    },
  },
};

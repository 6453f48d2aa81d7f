import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import { complaintFilters } from '@fsc/domain/search/filter-schemas';
import { wallTimeOf } from '@fsc/domain/time/calendar';
import { exportKinds, mayExport, type ExportKind } from '@fsc/domain/transfers/kinds';
import type { FastifyInstance } from 'fastify';
import { matchingFilters } from '../search/filter-sql';
import type { Services } from '../services';
import { complaintExporter, replacementExporter } from './complaints';
import { pagesOf, type Exporter } from './exporter';
import { importableExporters } from './importable';
import { sendCsv, type CsvRecord } from './send-csv';

const exporters: Record<ExportKind, Exporter> = {
  ...importableExporters,
  complaints: complaintExporter,
  replacements: replacementExporter,
};

const TIME_COLUMNS = ['createdAt', 'dueAt', 'resolvedAt', 'closedAt'];

/** A spreadsheet knows no time zones, so it gets what the organisation's clocks showed. */
async function* inWallTime(
  pages: AsyncIterable<CsvRecord[]>,
  timeZone: string,
): AsyncGenerator<CsvRecord[]> {
  for await (const page of pages) {
    for (const record of page) {
      for (const column of TIME_COLUMNS) {
        const time = record[column];
        if (typeof time === 'string') record[column] = wallTimeOf(time, timeZone).replace('T', ' ');
      }
    }
    yield page;
  }
}

export function exportRoutes(app: FastifyInstance, { db, clock, settings }: Services): void {
  const { timeZone } = settings.organisation;

  app.get<{ Params: { kind: string } }>('/api/exports/:kind.csv', (request, reply) => {
    const kind = exportKinds.find((name) => name === request.params.kind);
    if (!kind) throw new RefusalError('not-found');
    if (!mayExport(request.user, kind)) throw new RefusalError('not-permitted');

    const filters = parse(complaintFilters, request.query);
    const matching = matchingFilters(filters, { now: clock.now(), timeZone });
    const pages = pagesOf(db, exporters[kind], { reader: request.user, matching });
    return sendCsv(reply, `${kind}.csv`, exporters[kind].headings, inWallTime(pages, timeZone));
  });
}

import { Readable } from 'node:stream';
import { BYTE_ORDER_MARK, csvLines, type CsvValue } from '@fsc/domain/transfers/csv';
import type { FastifyReply } from 'fastify';

export type CsvRecord = Record<string, CsvValue>;

/** Streams a CSV download. The next page is asked for only when the caller has taken the last. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  headings: string[],
  pages: AsyncIterable<CsvRecord[]> | CsvRecord[][],
): FastifyReply {
  async function* lines(): AsyncGenerator<string> {
    // The header waits for the first page, so that a failure to get one is a proper error reply.
    let header = BYTE_ORDER_MARK + csvLines([headings]);
    for await (const page of pages) {
      yield header + csvLines(page.map((record) => headings.map((heading) => record[heading])));
      header = '';
    }
    yield header;
  }

  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(lines(), { objectMode: false }));
}

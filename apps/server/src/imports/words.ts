import type { ImportError, ImportReport } from '@fsc/domain/transfers/report';
import { counted } from '@fsc/domain/words';
import { compact } from 'es-toolkit';

export function describeError({ row, column, value, message }: ImportError): string {
  const place = compact([`Row ${row}`, column, value && JSON.stringify(value)]).join(', ');
  return `${place}: ${message}`;
}

export function summaryOf(report: ImportReport): string {
  const { saved, rowCount, errorCount, created, updated, unchanged, skipped } = report;
  const rows = counted(rowCount, 'row');
  if (errorCount > 0) return `Nothing was imported: ${counted(errorCount, 'error')} in ${rows}`;

  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`;
  return saved ? `Imported ${rows}: ${counts}` : `Dry run of ${rows}, nothing saved: ${counts}`;
}

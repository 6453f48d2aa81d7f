import { refuse } from '@fsc/domain/refusals';
import { BYTE_ORDER_MARK, csvLines, type CsvValue } from '@fsc/domain/transfers/csv';
import { useDevice } from '../device/context';
import { report } from '../forms/report';

/** Saves or shares rows that the device already holds. */
export function useSaveCsv(): (name: string, rows: CsvValue[][]) => Promise<boolean> {
  const { downloads } = useDevice();

  return (name, rows) => {
    const content = BYTE_ORDER_MARK + csvLines(rows);
    const saving = downloads.save({ name, mediaType: 'text/csv', content });
    return report(
      saving.then(
        () => undefined,
        () => refuse('not-saved'),
      ),
    );
  };
}

import { labelOfColumn } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import type { ImportReport, RowOutcome } from '@fsc/domain/transfers/report';
import { counted } from '@fsc/domain/words';
import { compact, partition } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Fact, Group, Row } from '../kit/group';
import { ShowMore } from '../kit/show-more';
import type { Tone } from '../kit/theme';
import { useSaveCsv } from './use-save-csv';

interface Props {
  kind: ImportKind;
  report: ImportReport;
}

const outcomes: { outcome: RowOutcome; label: string; tone: Tone }[] = [
  { outcome: 'created', label: 'New', tone: 'success' },
  { outcome: 'updated', label: 'Changed', tone: 'warning' },
  { outcome: 'unchanged', label: 'Unchanged', tone: 'neutral' },
  { outcome: 'skipped', label: 'Skipped', tone: 'neutral' },
];

export function ErrorList({ kind, report }: Props): ReactNode {
  const saveCsv = useSaveCsv();
  const { errors, errorCount } = report;
  if (errorCount === 0) return null;

  function download(): void {
    const rows = errors.map(({ row, column, value, message }) => [row, column, value, message]);
    void saveCsv(`${kind}-errors.csv`, [['row', 'column', 'value', 'error'], ...rows]);
  }

  return (
    <Group title={counted(errorCount, 'error')}>
      <ShowMore items={errors}>
        {({ row, column, value, message }) => (
          <Row
            key={`${row}/${column}/${message}`}
            title={compact([`Row ${row}`, column && labelOfColumn(kind, column), value]).join(
              ' · ',
            )}
            detail={message}
          />
        )}
      </ShowMore>
      <Row title="Download the errors" icon={Download} colour="accent" onPress={download} />
    </Group>
  );
}

export function RowList({ report }: Pick<Props, 'report'>): ReactNode {
  if (report.rows.length === 0) return null;
  const notedFirst = partition(report.rows, ({ note }) => note !== undefined).flat();

  return (
    <>
      <Group title={report.saved ? 'What changed' : 'What would change'}>
        {outcomes.map(({ outcome, label }) => (
          <Fact key={outcome} label={label} value={report[outcome].toLocaleString('en-US')} />
        ))}
      </Group>
      <Group title="Rows">
        <ShowMore items={notedFirst}>
          {({ row, key, outcome, note }) => {
            const look = outcomes.find((candidate) => candidate.outcome === outcome);
            return (
              <Row
                key={row}
                title={key}
                detail={compact([`Row ${row}`, note]).join(' · ')}
                trailing={look && <Badge label={look.label} tone={look.tone} />}
              />
            );
          }}
        </ShowMore>
      </Group>
    </>
  );
}

export function PasswordList({ report: { passwords } }: Pick<Props, 'report'>): ReactNode {
  const saveCsv = useSaveCsv();
  if (passwords.length === 0) return null;

  function download(): void {
    const rows = passwords.map(({ username, name, password }) => [username, name, password]);
    void saveCsv('temporary-passwords.csv', [['username', 'name', 'password'], ...rows]);
  }

  return (
    <Group title="Temporary passwords">
      <Row
        title="Download the passwords"
        detail="Do it now: they are shown only this once."
        icon={Download}
        colour="accent"
        onPress={download}
      />
      <ShowMore items={passwords}>
        {({ username, password }) => <Fact key={username} label={username} value={password} />}
      </ShowMore>
    </Group>
  );
}

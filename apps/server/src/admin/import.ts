import { readFile } from 'node:fs/promises';
import { csvLines } from '@fsc/domain/transfers/csv';
import { importKinds, type ImportKind } from '@fsc/domain/transfers/kinds';
import { dateOrders } from '@fsc/domain/transfers/options';
import { describeProgress, type ImportReport, type Progress } from '@fsc/domain/transfers/report';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { importFile } from '../imports/import-file';
import { parseOptions } from '../imports/options';
import { describeError, summaryOf } from '../imports/words';
import { SetupError } from '../setup-error';
import { withServices } from './with-services';

type Pairs = Record<string, string>;

interface Flags {
  column?: Pairs;
  value?: Pairs;
}

function addPair(text: string, pairs: Pairs = {}): Pairs {
  const [, name, value = ''] = /^(\w+)=(.*)$/s.exec(text) ?? [];
  if (!name) throw new InvalidArgumentError('Write it as COLUMN=TEXT.');
  return { ...pairs, [name]: value };
}

/** One line that rewrites itself, on a terminal only. With no progress, it is rubbed out. */
function showProgress(progress?: Progress): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.clearLine(0);
  if (progress) process.stderr.write(describeProgress(progress));
}

function printReport(report: ImportReport): void {
  const { saved, errors, rows, passwords, unusedColumns, missingColumns } = report;
  const print = errors.length > 0 ? console.error : console.log;

  for (const error of errors) print(describeError(error));
  for (const { row, key, outcome, note } of errors.length > 0 ? [] : rows) {
    if (note) print(`Row ${row}, ${key}: ${outcome}. ${note}`);
    else if (!saved) print(`Row ${row}, ${key}: ${outcome}`);
  }
  if (unusedColumns.length > 0) print(`Unused columns: ${unusedColumns.join(', ')}`);
  print(`${summaryOf(report)}.`);

  if (missingColumns[0]) {
    print(
      `Add, for example, --column ${missingColumns[0]}=HEADING or --value ${missingColumns[0]}=TEXT.`,
    );
  }
  if (report.needsDateOrder) print('Add --date-order dmy or --date-order mdy.');
  if (passwords.length > 0) {
    print('\nTemporary passwords, shown only this once:');
    print(csvLines(passwords.map(({ username, password }) => [username, password])));
  }
}

async function runImport(kind: ImportKind, path: string, flags: Flags): Promise<void> {
  const { column: columns, value: values, ...plain } = flags;
  const options = parseOptions(kind, { ...plain, columns, values });
  const file = await readFile(path).catch((cause: Error) => {
    throw new SetupError(`Cannot read ${path}: ${cause.message}`, { cause });
  });

  await withServices(async (services) => {
    const request = { kind, file, options, actorId: null, onProgress: showProgress };
    const report = await importFile(services, request).finally(showProgress);
    printReport(report);
    if (report.errorCount > 0) process.exitCode = 1;
  });
}

export function importSubcommand(program: Command): void {
  program
    .command('import')
    .description('import a CSV or xlsx file, all of it or none')
    .addArgument(new Argument('<kind>').choices(importKinds))
    .argument('<file>')
    .option('--dry-run', 'show what would change, and save nothing')
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2025').choices(dateOrders))
    .option('--sheet <name>', 'the sheet of an xlsx file to read')
    .option('--column <column=heading>', 'read a column from this heading', addPair)
    .option('--value <column=text>', 'give a missing column one value for every row', addPair)
    .action(runImport);
}

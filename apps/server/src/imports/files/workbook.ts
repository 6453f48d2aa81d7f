import { posix } from 'node:path';
import { RefusalError } from '@fsc/domain/refusals';
import { importLimits } from '@fsc/domain/transfers/limits';
import { range } from 'es-toolkit';
import { format, isDateFormat } from 'numfmt';
import { dayOfSerialNumber } from '../dates';
import type { ReadXml, XmlElement } from './xml-archive';

export type ShowNumber = (value: number) => string;

/** What an xlsx file's sheets share. */
export interface Workbook {
  sheets: { name: string; path: string }[];
  strings: string[];
  styles: ShowNumber[];
}

/** ECMA-376 part 1, 18.8.30: the formats that a file names by number alone. */
const BUILT_IN_DATES = new Set([...range(14, 18), 22, ...range(27, 37), ...range(50, 59)]);
const DAYS_FROM_1900_TO_1904 = 1462;

/** A spreadsheet keeps 15 digits of a number, so a longer serial has lost its end. */
const FIRST_INEXACT = 1e15;

/** A format such as `0000000000`, which is how a number cell shows its leading zeros. */
const ZERO_PADDED = /^[^.,%+]*00[^.,%+]*$/;

/** Excel itself allows 65,490 styles, and has far fewer of any other definition. */
const MOST_DEFINITIONS = 100_000;

function requireFew(definitions: number): void {
  if (definitions > MOST_DEFINITIONS) throw new RefusalError('unreadable-file');
}

export const showPlainly: ShowNumber = (value) =>
  Math.abs(value) < FIRST_INEXACT ? String(value) : value.toExponential(5).toUpperCase();

function styleFor(formatId: number, pattern: string, epochShift: number): ShowNumber {
  if (pattern ? isDateFormat(pattern) : BUILT_IN_DATES.has(formatId)) {
    return (value) => dayOfSerialNumber(value + epochShift) ?? showPlainly(value);
  }
  if (!ZERO_PADDED.test(pattern)) return showPlainly;
  return (value) =>
    Number.isInteger(value) && value < FIRST_INEXACT ? format(pattern, value) : showPlainly(value);
}

/** One run of a cell's text. A pronunciation guide is no part of it, and `_x000D_` is an escape. */
export function textOfRun({ text, parent }: XmlElement): string {
  if (parent === 'rPh') return '';
  return text.replace(/_x([\dA-F]{4})_/g, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

async function readStrings(readXml: ReadXml, path: string): Promise<string[]> {
  const strings: string[] = [];
  let text = '';
  let characters = 0;
  await readXml(path, {
    t: (run) => (text += textOfRun(run)),
    si() {
      strings.push(text);
      characters += text.length;
      text = '';
      if (strings.length > importLimits.cells || characters > importLimits.characters) {
        throw new RefusalError('import-too-large');
      }
    },
  });
  return strings;
}

async function readStyles(
  readXml: ReadXml,
  path: string,
  epochShift: number,
): Promise<ShowNumber[]> {
  const patterns = new Map<number, string | undefined>();
  const styles: ShowNumber[] = [];
  await readXml(path, {
    numFmt: ({ attributes }) =>
      requireFew(patterns.set(Number(attributes.numFmtId), attributes.formatCode).size),
    xf({ attributes, parent }) {
      const id = Number(attributes.numFmtId);
      if (parent === 'cellXfs') styles.push(styleFor(id, patterns.get(id) ?? '', epochShift));
      requireFew(styles.length);
    },
  });
  return styles;
}

export async function readWorkbook(readXml: ReadXml): Promise<Workbook> {
  // Sheets are found by their id, and the shared parts by the last word of their type.
  const paths = new Map<string | undefined, string>();
  await readXml('/xl/_rels/workbook.xml.rels', {
    Relationship({ attributes: { Id, Type = '', Target = '' } }) {
      const path = posix.resolve('/xl', Target);
      paths.set(Id, path).set(posix.basename(Type), path);
      requireFew(paths.size);
    },
  });

  const sheets: Workbook['sheets'] = [];
  let epochShift = 0;
  await readXml('/xl/workbook.xml', {
    workbookPr({ attributes: { date1904 } }) {
      if (date1904 === '1' || date1904 === 'true') epochShift = DAYS_FROM_1900_TO_1904;
    },
    sheet({ attributes: { name = '', state = 'visible', ...others } }) {
      const [, id] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
      if (state === 'visible') sheets.push({ name, path: paths.get(id) ?? '' });
      requireFew(sheets.length);
    },
  });
  if (sheets.length === 0) throw new RefusalError('unreadable-file');

  return {
    sheets,
    strings: await readStrings(readXml, paths.get('sharedStrings') ?? ''),
    styles: await readStyles(readXml, paths.get('styles') ?? '', epochShift),
  };
}

import { GROUP_SEPARATOR, gs1Serial } from './gs1';

const RECORD_SEPARATOR = '\u001E';
const GS1_FORMAT = '05';
const DATA_IDENTIFIER_FORMAT = '06';

export const ISO_15434_HEADER = `[)>${RECORD_SEPARATOR}`;

function serialInRecord(record: string): string | undefined {
  const [format, ...fields] = record.split(GROUP_SEPARATOR);
  if (format === GS1_FORMAT) return gs1Serial(fields.join(GROUP_SEPARATOR));
  if (format !== DATA_IDENTIFIER_FORMAT) return undefined;
  return fields.find((field) => field.startsWith('S'))?.slice(1);
}

/** Field S of an ISO 15434 message, or field 21 where the message carries GS1 data. */
export function iso15434Serial(message: string): string | undefined {
  return message.split(RECORD_SEPARATOR).map(serialInRecord).find(Boolean);
}

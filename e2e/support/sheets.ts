import { parse } from 'csv-parse/sync';
import writeXlsxFile from 'write-excel-file/node';

export const UNIT_HEADER =
  'serialNo,model,installDate,warrantyEnd,customerName,phone,address,region,lat,lng';

const aUnit = {
  serialNo: 'NEW-00001',
  model: 'Helio 3 kW inverter',
  installDate: '2024-02-29',
  warrantyEnd: '',
  customerName: 'Asha Bhosale',
  phone: '9876543210',
  address: '5 FC Road',
  region: 'Pune',
  lat: '',
  lng: '',
};

export function unitCells(overrides = {}) {
  return Object.values({ ...aUnit, ...overrides });
}

/** A units file. Each row names only the cells that differ from a valid unit's. */
export function unitsCsv(...rows: Partial<typeof aUnit>[]) {
  return [UNIT_HEADER, ...rows.map((row) => unitCells(row).join(','))].join('\n');
}

export function xlsx(sheets: Record<string, unknown[][]>) {
  const list = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(list).toBuffer();
}

export function sendFile(caller, kindAndQuery: string, file: string | Uint8Array, headers = {}) {
  const path = `/api/imports/${kindAndQuery}`;
  return caller.post(path, Buffer.from(file), { 'content-type': 'text/csv', ...headers });
}

export async function exported(caller, kind: string, query = '') {
  const { status, body } = await caller.get(`/api/exports/${kind}.csv?${query}`);
  if (status !== 200) throw new Error(body.detail);
  return parse<Record<string, string>>(body, { bom: true, columns: true });
}

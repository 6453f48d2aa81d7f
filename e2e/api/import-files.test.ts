import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { exported, sendFile, UNIT_HEADER, unitCells, unitsCsv, xlsx } from '../support/sheets';
import { test } from './fixtures';

const SHEET = 'xl/worksheets/sheet1.xml';
const header = UNIT_HEADER.split(',');
const hindi = { serialNo: '0012345678', customerName: 'सुनीता पाटील', phone: '09822011111' };
const accented = {
  customerName: 'José D’Souza',
  installDate: '2023-11-04',
  lat: '18.52',
  lng: '73.85',
};
const clean = unitsCsv(hindi, accented);

const savedAs: Record<string, string | Buffer> = {
  'Excel CSV UTF-8': `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`,
  'old Mac line ends': clean.replaceAll('\n', '\r'),
  'semicolons and decimal commas': `sep=;\n${clean.replaceAll(',', ';').replaceAll('.', ',')}`,
  'Unicode text': Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'),
  'Windows-1252': Buffer.from(unitsCsv(accented).replace('’', '\x92'), 'latin1'),
  'separate accents': clean.normalize('NFD'),
  'a title and blank rows': `Installed base\nRegion:,Pune\n\n${clean.replaceAll('\n', '\n,,,\n')}`,
  'a header on each page': `${unitsCsv(hindi)}\n${unitsCsv(accented)}`,
  'quotes and spaces': clean.replace(/[^,\n]+/g, ' "$& "'),
  'other headings': clean.replace(
    UNIT_HEADER,
    'SERIAL NO.,Product,Install date (d/m/y),Warranty Expiry,Customer,Mobile No,Site Address,region,Latitude,Long',
  ),
  'other dates': clean.replace('2024-02-29', '29/02/2024').replace('2023-11-04', '4/11/23'),
  'numbers kept as text': clean.replace('0012345678', '="$&"').replace('09822011111', "'$&"),
};

async function withSheetXml(xml: string | Uint8Array) {
  const files = unzipSync(await xlsx({ Parts: [['code', 'name']] }));
  return Buffer.from(zipSync({ ...files, [SHEET]: typeof xml === 'string' ? strToU8(xml) : xml }));
}

test('a file as people save it gives the same result as a clean one', async ({ server }) => {
  const admin = await server.as('admin');
  await sendFile(admin, 'units', clean);
  expect((await exported(admin, 'units'))[0]).toMatchObject(hindi);

  for (const [form, file] of Object.entries(savedAs)) {
    const { body } = await sendFile(admin, 'units', file);
    expect(body, form).toMatchObject({
      unchanged: form === 'Windows-1252' ? 1 : 2,
      errors: [],
      unusedColumns: [],
    });
    expect(
      body.rows.filter(({ note, outcome }) => note ?? outcome !== 'unchanged'),
      form,
    ).toEqual([]);
  }
});

test('xlsx cells are read as the spreadsheet shows them', async ({ server }) => {
  const admin = await server.as('admin');
  const typed = unitCells({
    ...hindi,
    serialNo: { value: 12_345_678, format: '0000000000' },
    installDate: { value: new Date('2024-02-01'), format: 'mm/dd/yyyy' },
    phone: 919_822_011_111,
    lat: 18.52,
    lng: 73.85,
  });
  const file = await xlsx({
    Notes: [['Ask Meera']],
    Units: [['Installed base'], [], header, typed],
  });

  expect((await sendFile(admin, 'units', file)).body).toMatchObject({
    sheet: 'Units',
    rows: [{ row: 4, outcome: 'created' }],
  });
  expect((await exported(admin, 'units'))[0]).toMatchObject({
    ...hindi,
    installDate: '2024-02-01',
    phone: '919822011111',
    lat: '18.52',
  });

  const rounded = await xlsx({ Units: [header, unitCells({ serialNo: 1.22334455667788e17 })] });
  expect((await sendFile(admin, 'units', rounded)).body.errors).toMatchObject([
    { row: 2, value: '1.22334E+17' },
  ]);
});

test('what a file leaves open is asked, and the answers are used', async ({ server }) => {
  const admin = await server.as('admin');
  const file =
    'Tag,model,installDate,Customer,Phone,Phone,address,Notes\nASK-001,Urja 5 kWh battery,01/02/2024,Om,1111111,2222222,Wai,x';

  expect((await sendFile(admin, 'units', file)).body).toMatchObject({
    rowCount: 1,
    missingColumns: ['serialNo', 'phone', 'region'],
    unusedColumns: ['Tag', 'Phone (column E)', 'Phone (column F)', 'Notes'],
  });

  const answered = 'units?column.serialNo=Tag&column.phone=Phone (column F)&value.region=Nashik';
  expect((await sendFile(admin, answered, file)).body).toMatchObject({
    needsDateOrder: true,
    saved: false,
  });

  await sendFile(admin, `${answered}&dateOrder=dmy`, file);
  expect(
    (await exported(admin, 'units')).find(({ serialNo }) => serialNo === 'ASK-001'),
  ).toMatchObject({ installDate: '2024-02-01', phone: '2222222', region: 'Nashik' });

  const book = await xlsx({
    Old: [
      ['code', 'name'],
      ['A', 'Gland'],
    ],
    New: [
      ['code', 'name'],
      ['B', 'Clamp'],
    ],
  });
  expect((await sendFile(admin, 'parts', book)).body.detail).toContain(
    'Choose one of the sheets "Old", "New"',
  );
  expect((await sendFile(admin, 'parts?sheet=New', book)).body.rows).toMatchObject([{ key: 'B' }]);
});

test('a file that cannot be read, or is past a limit, gets a sentence that says why', async ({
  server,
}) => {
  const admin = await server.as('admin');
  const book = await xlsx({ Parts: [['code', 'name']] });

  /** A zip's directory states each file's unpacked size, 22 bytes before its name. */
  async function claimingSize(bytes: number) {
    const zip = await withSheetXml(`<worksheet>${'<row/>'.repeat(1000)}</worksheet>`);
    zip.writeUInt32LE(bytes, zip.lastIndexOf(SHEET) - 22);
    return zip;
  }

  const cases: [file: string | Uint8Array, status: number, detail: string][] = [
    ['', 400, 'The file is empty'],
    ['code,name\nA,"Gland\nB,Clamp', 400, 'Row 2 opens a quotation mark'],
    [Buffer.from('code,name\nA,\xc7\xe8\xeb\xe5', 'latin1'), 422, 'as CSV UTF-8'],
    [Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 400, 'Save it as CSV or as .xlsx'],
    [book.subarray(0, book.length - 40), 400, 'cannot be read'],
    [zipSync({ 'content.xml': strToU8('<a/>') }), 400, 'cannot be read'],
    [Buffer.alloc(51 * 1024 * 1024, 'a'), 413, 'up to 50 MB'],
    [await claimingSize(100), 400, 'cannot be read'],
    [await claimingSize(2 ** 31), 413, '250 MB once unpacked'],
    [await withSheetXml('<row><c r="XFD1"><v>1</v></c></row>'), 413, '200 columns'],
    [`${','.repeat(1_000_000)}x`, 413, '200 columns'],
  ];
  for (const [file, status, detail] of cases) {
    const { body } = await sendFile(admin, 'parts', file);
    expect(body).toMatchObject({ status, detail: expect.stringContaining(detail) });
  }

  const crowd = await sendFile(admin, 'users', `username,name,role\n${'a,A,admin\n'.repeat(5001)}`);
  expect(crowd.body).toMatchObject({ status: 413, detail: expect.stringContaining('5,000 rows') });
});

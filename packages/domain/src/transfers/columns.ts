import type { ImportKind } from './kinds';

export interface Column {
  /** The heading in templates and exports. */
  name: string;
  label: string;
  /** A `code` looks like a number to a spreadsheet, which may have rounded it. */
  type: 'text' | 'code' | 'number' | 'date';
  isOptional: boolean;
  /** Other headings that can only mean this column. Case, spacing and punctuation are ignored. */
  aliases: string[];
}

function column(name: string, label: string, type: Column['type'], aliases: string): Column {
  return { name, label, type, isOptional: false, aliases: aliases.split(', ') };
}

function optional(...definition: Parameters<typeof column>): Column {
  return { ...column(...definition), isOptional: true };
}

/** The first column of each kind tells one record from another. */
export const columnsOf: Record<ImportKind, [key: Column, ...Column[]]> = {
  models: [
    column('name', 'Name', 'text', 'model, model name, product, product name, product model'),
    column('warrantyMonths', 'Warranty months', 'number', 'warranty in months, months of warranty'),
    optional('manufacturer', 'Manufacturer', 'text', 'make, maker, brand, OEM'),
  ],
  parts: [
    column('code', 'Code', 'code', 'part code, part no, part number, item code, SKU'),
    column('name', 'Name', 'text', 'part name, item name, description'),
  ],
  users: [
    column('username', 'Username', 'code', 'login, login name, login id, user id, external id'),
    column('name', 'Name', 'text', 'full name, employee name, staff name'),
    column('role', 'Role', 'text', 'user role, designation'),
    optional('region', 'Region', 'text', 'region name, service region'),
  ],
  units: [
    column('serialNo', 'Serial', 'code', 'serial number, serial num, S/N, unit serial'),
    column('model', 'Model', 'text', 'model name, product, product name, product model'),
    column(
      'installDate',
      'Install date',
      'date',
      'installation date, date of installation, installed, installed on, commissioning date',
    ),
    optional(
      'warrantyEnd',
      'Warranty end',
      'date',
      'warranty end date, warranty ends, warranty expiry, warranty expiry date, warranty until',
    ),
    column(
      'customerName',
      'Customer name',
      'text',
      'customer, name of customer, client, client name, owner',
    ),
    column(
      'phone',
      'Phone',
      'code',
      'phone no, phone number, mobile, mobile no, mobile number, contact no, contact number, telephone, customer phone',
    ),
    column('address', 'Address', 'text', 'site address, customer address, installation address'),
    column('region', 'Region', 'text', 'region name, service region'),
    optional('lat', 'Latitude', 'number', 'GPS lat, GPS latitude'),
    optional('lng', 'Longitude', 'number', 'lon, long, GPS lng, GPS longitude'),
  ],
};

export function labelOfColumn(kind: ImportKind, name: string): string {
  return columnsOf[kind].find((candidate) => candidate.name === name)?.label ?? name;
}

import { randomUUID } from 'node:crypto';
import type { ProductModel } from '@fsc/domain/catalogues/records';
import { insert } from '@fsc/domain/changes/change';
import { contactFields } from '@fsc/domain/customers/fields';
import { latitudeNumber, longitudeNumber } from '@fsc/domain/input/fields';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import type { Day, Instant } from '@fsc/domain/time/calendar';
import { unitFields } from '@fsc/domain/units/fields';
import { serial } from '@fsc/domain/units/serial';
import type { ProductUnit, Site } from '@fsc/domain/units/unit';
import { warrantyEndOf } from '@fsc/domain/units/warranty';
import Joi from 'joi';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { selectSites } from '../../sites/site-sql';
import {
  allRowsOf,
  nameOfOne,
  nameOfRegion,
  revise,
  type Importer,
  type RowPlan,
} from './importer';
import { createOwners, isRecognisable, type OwnerCells, type Owners } from './owners';

interface UnitRow extends OwnerCells {
  serialNo: string;
  model: ProductModel;
  installDate: Day;
  warrantyEnd?: Day;
}

/** Where a serial is now: on a unit, swapped out of one, or set aside for a part request. */
type SerialUse = { is: 'fitted' | 'retired'; site: Site } | { is: 'in stock' };

async function usesOf(tx: Queryable, serials: string[]): Promise<Map<string, SerialUse>> {
  const [sites, stock] = await Promise.all([
    tx.rows<{ value: Site }>(sql`
      ${selectSites}
      where u.serial_no = any(${serials})
        or (u.former_serials <> '{}' and u.former_serials && ${serials})`),
    tx.rows<{ serialNo: string }>(sql`
      select assigned_serial as "serialNo" from part_requests
      where status = 'approved' and assigned_serial = any(${serials})`),
  ]);

  const uses = new Map<string, SerialUse>();
  for (const { serialNo } of stock) uses.set(serialNo, { is: 'in stock' });
  for (const { value: site } of sites) {
    for (const former of site.unit.formerSerials) uses.set(former, { is: 'retired', site });
  }
  // Last, since a retired serial may have been fitted again.
  for (const { value: site } of sites) uses.set(site.unit.serialNo, { is: 'fitted', site });
  return uses;
}

/** A stored end date stands while what it came from does, so a catalogue edit rewrites no unit. */
function warrantyEndFor({ warrantyEnd, installDate, model }: UnitRow, stored?: ProductUnit): Day {
  if (warrantyEnd) return warrantyEnd;
  if (stored?.installDate === installDate && stored.modelId === model.id) return stored.warrantyEnd;
  return warrantyEndOf(installDate, model.warrantyMonths);
}

function contradictionIn({ installDate, warrantyEnd, lat, lng }: UnitRow): Refusal | undefined {
  if (warrantyEnd && warrantyEnd < installDate) {
    return refuse('warranty-before-install', 'warrantyEnd');
  }
  if (lat === undefined && lng !== undefined) return refuse('half-a-pin', 'lat');
  return lng === undefined && lat !== undefined ? refuse('half-a-pin', 'lng') : undefined;
}

function addUnit(owners: Owners, row: UnitRow): RowPlan {
  const { customerId, changes, note } = owners.findOrAdd(row);
  const unit: ProductUnit = {
    id: randomUUID(),
    customerId,
    modelId: row.model.id,
    serialNo: row.serialNo,
    formerSerials: [],
    installDate: row.installDate,
    warrantyEnd: warrantyEndFor(row),
  };
  return { changes: [...changes, insert('units', unit)], note };
}

function editUnit(owners: Owners, { unit, customer }: Site, row: UnitRow): RowPlan | Refusal {
  if (!isRecognisable(customer, row)) return refuse('serial-in-use', 'serialNo');

  const { changes, note } = owners.complete(customer, row);
  const { model, installDate } = row;
  const edits = { modelId: model.id, installDate, warrantyEnd: warrantyEndFor(row, unit) };
  return { changes: [...changes, revise('units', unit, edits)], note };
}

function planUnit(owners: Owners, row: UnitRow, use: SerialUse | undefined): RowPlan | Refusal {
  switch (use?.is) {
    case undefined:
      return addUnit(owners, row);
    case 'fitted':
      return editUnit(owners, use.site, row);
    case 'retired':
      return { changes: [], isSkipped: true, note: `Replaced by ${use.site.unit.serialNo}` };
    case 'in stock':
      return refuse('serial-in-use', 'serialNo');
  }
}

export async function unitImporter(tx: Queryable, now: Instant): Promise<Importer<UnitRow>> {
  const [models, regions] = await Promise.all([allRowsOf(tx, 'models'), allRowsOf(tx, 'regions')]);
  const owners = createOwners(tx, now);
  let uses = new Map<string, SerialUse>();

  return {
    schema: Joi.object({
      serialNo: serial.required(),
      model: nameOfOne('Model', models, 'Import the product models first').required(),
      installDate: unitFields.installDate.required(),
      warrantyEnd: unitFields.warrantyEnd,
      customerName: contactFields.name.required(),
      phone: contactFields.phone.required(),
      address: contactFields.address.required(),
      region: nameOfRegion(regions).required(),
      // Blank cells never reach the schema, so these skip the slow blank check in `optional`.
      lat: latitudeNumber,
      lng: longitudeNumber,
    }),
    named: models,
    async lookUp(rows) {
      const serials = rows.map(({ serialNo }) => serialNo);
      [uses] = await Promise.all([usesOf(tx, serials), owners.lookUp(rows)]);
    },
    plan: (row) => contradictionIn(row) ?? planUnit(owners, row, uses.get(row.serialNo)),
  };
}

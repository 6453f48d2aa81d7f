import type { User } from '@fsc/domain/accounts/user';
import { update, type Change } from '@fsc/domain/changes/change';
import type { Rows, Table } from '@fsc/domain/changes/tables';
import type { Refusal } from '@fsc/domain/refusals';
import type { Instant } from '@fsc/domain/time/calendar';
import { omitBy } from 'es-toolkit';
import Joi from 'joi';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { fieldsOf, sqlName } from '../../database/json';
import { keyOf, tidy } from '../cells';

export interface RowPlan {
  changes: Change[];
  /** Why the row, or a part of it, is not taken. */
  note?: string;
  isSkipped?: boolean;
}

/** One kind's rules, for the length of one import. */
export interface Importer<Fields = object> {
  /** The domain's field rules, by column. */
  schema: Joi.ObjectSchema<Fields>;
  /** True where saying the same thing twice is harmless. Two units with one serial are a mistake. */
  skipsRepeats?: boolean;
  /** The records that rows name, so that a change of id can be put in words. */
  named?: Named[];
  /** The accounts that need a first password, once every row is planned. */
  newUsers?: User[];
  /** Fetches what `rows` need. Earlier rows' changes may not be in the database yet. */
  lookUp?(rows: Fields[]): Promise<void>;
  plan(row: Fields): RowPlan | Refusal;
}

export type OpenImporter = (tx: Queryable, now: Instant) => Promise<Importer>;

interface Named {
  id: string;
  name: string;
}

export function allRowsOf<Name extends Table>(tx: Queryable, table: Name): Promise<Rows[Name][]> {
  return tx.rows(sql`select ${fieldsOf(table, 'r')} from ${raw(sqlName(table))} r`);
}

/** Punctuation still counts: a 3.5 kW model is not a 35 kW one. */
function looseKeyOf(name: string): string {
  return keyOf(name.normalize('NFKC')).replace(/ |\.$/g, '');
}

/** A column that names one of the records, in any case or spacing. Its value becomes the record. */
export function nameOfOne(label: string, records: Named[], advice: string): Joi.StringSchema {
  const exact = new Map(records.map((record) => [tidy(record.name), record]));
  const loose = new Map<string, Named | undefined>();
  for (const record of records) {
    const key = looseKeyOf(record.name);
    loose.set(key, loose.has(key) ? undefined : record);
  }

  return Joi.string()
    .custom(
      (name: string, helpers) =>
        exact.get(name) ?? loose.get(looseKeyOf(name)) ?? helpers.error('any.invalid'),
    )
    .messages({
      'any.required': `${label} is required`,
      'any.invalid': `No ${label.toLowerCase()} has this name. ${advice}`,
    });
}

export function nameOfRegion(regions: Named[]): Joi.StringSchema {
  return nameOfOne('Region', regions, 'Add it under Admin, Regions first');
}

/** As `update`, but stored text that differs only in what cannot be seen stays as it is. */
export function revise<Name extends Table>(
  table: Name,
  stored: Rows[Name],
  edits: Partial<Rows[Name]>,
): Change {
  const change = update(table, stored, edits);
  const { before, after } = change;

  function looksTheSame(_value: unknown, field: string): boolean {
    const old = before?.[field];
    return typeof old === 'string' && tidy(old) === after?.[field];
  }
  return {
    ...change,
    before: omitBy(before ?? {}, looksTheSame),
    after: omitBy(after ?? {}, looksTheSame),
  };
}

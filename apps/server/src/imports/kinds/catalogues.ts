import { randomUUID } from 'node:crypto';
import { saveModel, savePart } from '@fsc/domain/catalogues/commands';
import type { Part, ProductModel } from '@fsc/domain/catalogues/records';
import { insert } from '@fsc/domain/changes/change';
import type Joi from 'joi';
import type { Queryable } from '../../database/database';
import { keyOf } from '../cells';
import { allRowsOf, revise, type Importer } from './importer';

function withoutId<Row>(schema: Joi.ObjectSchema<Row>): Joi.ObjectSchema<Row> {
  return schema.fork('id', (id) => id.optional());
}

export async function modelImporter(tx: Queryable): Promise<Importer<Omit<ProductModel, 'id'>>> {
  const models = await allRowsOf(tx, 'models');
  const byName = new Map(models.map((model) => [keyOf(model.name), model]));

  return {
    schema: withoutId(saveModel.input),
    skipsRepeats: true,
    plan(row) {
      const stored = byName.get(keyOf(row.name));
      if (!stored) return { changes: [insert('models', { ...row, id: randomUUID() })] };

      const manufacturer = row.manufacturer ?? undefined;
      const edits = { warrantyMonths: row.warrantyMonths, manufacturer };
      return { changes: [revise('models', stored, edits)] };
    },
  };
}

export async function partImporter(tx: Queryable): Promise<Importer<Omit<Part, 'id'>>> {
  const parts = await allRowsOf(tx, 'parts');
  const byCode = new Map(parts.map((part) => [keyOf(part.code), part]));

  return {
    schema: withoutId(savePart.input),
    skipsRepeats: true,
    plan(row) {
      const stored = byCode.get(keyOf(row.code));
      if (!stored) return { changes: [insert('parts', { ...row, id: randomUUID() })] };
      return { changes: [revise('parts', stored, { name: row.name })] };
    },
  };
}

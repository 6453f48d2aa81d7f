import { oneOf, saying } from '@fsc/domain/input/fields';
import { parse } from '@fsc/domain/input/validate';
import { columnsOf } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import { dateOrders, type ImportOptions } from '@fsc/domain/transfers/options';
import Joi from 'joi';

export const plainOptions = Joi.object<ImportOptions>({
  dryRun: saying('dryRun must be true or false', Joi.boolean()),
  dateOrder: oneOf('The date order must be dmy, mdy or ymd', dateOrders),
  sheet: Joi.string().max(100),
});

export function parseOptions(kind: ImportKind, options: object): ImportOptions {
  const names = columnsOf[kind].map(({ name }) => name);
  const byColumn = Joi.object()
    .pattern(Joi.valid(...names), Joi.string().allow('').max(500))
    .messages({ 'object.unknown': `{#child} is not one of the columns ${names.join(', ')}` });
  return parse(plainOptions.keys({ columns: byColumn, values: byColumn }), options);
}

/** The reverse of `importQuery`. */
export function optionsInQuery(query: Record<string, unknown>): object {
  const entries = Object.entries(query);

  function under(prefix: string): object {
    const found = entries.filter(([key]) => key.startsWith(prefix));
    return Object.fromEntries(found.map(([key, value]) => [key.slice(prefix.length), value]));
  }

  const plain = entries.filter(([key]) => !/^(column|value)\./.test(key));
  return { ...Object.fromEntries(plain), columns: under('column.'), values: under('value.') };
}

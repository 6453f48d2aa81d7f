import { sampleId } from '@fsc/dev/sample/ids';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { complaintId, userId } from './sample';

const nested = (depth: number) => (depth === 0 ? [] : [nested(depth - 1)]);

// prettier-ignore
const odd = [
  null, true, false, '', ' ', [], {}, [null], nested(200), { toString: 1 }, { id: {} },
  -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, '1e999', '१२',
  '\0', 'NUL \0 in a sentence', 'half \ud800 of a pair', "'; drop table users; --", '%_\\', '../..',
  'constructor', '😀'.repeat(20), 'İ'.repeat(100), 'x'.repeat(5000),
  '0000-00-00', '2027-02-30', '2199-12-31', '2199-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z',
];

// prettier-ignore
const ordinary = [
  1, 18.5, 'An ordinary sentence', 'INV-31877', '98765 43210', '2027-01-15', '2027-01-15T10:00:00Z',
  'a'.repeat(64), [complaintId('open')],
];

/** The sample's record of the kind that a field such as `regionId` names. */
const knownIds = {
  complaintId: complaintId('inProgress'),
  assigneeId: userId('technician2'),
  userId: userId('newcomer'),
  regionId: sampleId('region', 'Pune'),
  modelId: sampleId('model', 'Helio 5 kW inverter'),
  partId: sampleId('part', 'FAN-80'),
};

const pool = [...odd, ...ordinary, ...Object.values(knownIds)];

export const anyValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...pool) },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** The oddest input that a joi object lets through, which is what reaches the rules and the SQL. */
function passing(schema) {
  const { keys = {} } = schema.describe();
  const fields = mapValues(keys, ({ type, allow = [] }, name) => {
    const field = schema.extract(name);
    if (type === 'object') return passing(field);
    if (name in knownIds)
      return fc.oneof({ weight: 5, arbitrary: fc.constant(knownIds[name]) }, fc.uuid());

    const isPassing = (value) =>
      !schema
        .validate({ [name]: value }, { abortEarly: false })
        .error?.details.some(({ path }) => path[0] === name);
    const values = [...allow, ...pool].filter(isPassing);
    const chosen = values.length > 0 ? fc.constantFrom(...values) : anyValue;
    return name === 'id' ? fc.oneof(fc.uuid(), chosen) : chosen;
  });
  const requiredKeys = Object.keys(keys).filter(
    (name) => keys[name].flags?.presence === 'required',
  );
  return fc.record(fields, { requiredKeys });
}

/** Input for a joi object: half of it passes, and half has one field that is anything at all. */
export function oddInputFor(schema) {
  const names = [...Object.keys(schema.describe().keys ?? {}), '\0', '\ud800'];
  const damage = fc.dictionary(fc.constantFrom(...names), anyValue, { maxKeys: 1 });
  return fc.tuple(passing(schema), damage).map(([sound, damaged]) => ({ ...sound, ...damaged }));
}

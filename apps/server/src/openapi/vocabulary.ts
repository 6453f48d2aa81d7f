import { isEqual, isPlainObject, uniqWith } from 'es-toolkit';
import type Joi from 'joi';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  anyOf?: JsonSchema[];
  [keyword: string]: unknown;
}

export const string = { type: 'string' };
export const uuid = { type: 'string', format: 'uuid' };
export const time = { type: 'string', format: 'date-time' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };

export function object(properties: Record<string, JsonSchema> = {}): JsonSchema {
  return { type: 'object', properties };
}

export function arrayOf(items: JsonSchema): JsonSchema {
  return { type: 'array', items };
}

export function orNull(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: 'null' }] };
}

export function oneOf(values: readonly string[]): JsonSchema {
  return { type: 'string', enum: values };
}

/** joi writes the blank branch of an optional field as `{}`, which would allow anything at all. */
function withBlanksAsNull(key: string, value: unknown): unknown {
  if (key !== 'anyOf' || !Array.isArray(value)) return value;
  const branches = value
    .filter(isPlainObject)
    .flatMap((branch: JsonSchema) => branch.anyOf ?? branch);
  return uniqWith(
    branches.map((branch) => (isEqual(branch, {}) ? { type: 'null' } : branch)),
    isEqual,
  );
}

export function jsonSchemaOf(schema: Joi.Schema): JsonSchema {
  const emitted = schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  return JSON.parse(JSON.stringify(emitted), withBlanksAsNull);
}

export function json(schema: JsonSchema): object {
  return { 'application/json': { schema } };
}

export function bodyOf(schema: Joi.Schema): object {
  return { required: true, content: json(jsonSchemaOf(schema)) };
}

export function inPath(name: string, schema: JsonSchema = uuid): object {
  return { name, in: 'path', required: true, schema };
}

export function inQuery(schema: Joi.Schema): object[] {
  const { properties = {}, required = [] } = jsonSchemaOf(schema);
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema: field,
  }));
}

/** A success, and the refusal that any call can get. */
export function answers(description: string, content: object): object {
  return { 200: { description, content }, default: { $ref: '#/components/responses/Problem' } };
}

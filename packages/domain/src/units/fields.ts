import Joi from 'joi';
import { day, id, optional } from '../input/fields';
import { refuse } from '../refusals';
import type { NewUnit } from './unit';

export const unitFields = {
  modelId: id(refuse('unknown-model').detail),
  installDate: day('Install date'),
  warrantyEnd: optional(day('Warranty end')),
};

export const newUnit = Joi.object<NewUnit>({ ...unitFields, id: id().required() }).fork(
  ['modelId', 'installDate'],
  (field) => field.required(),
);

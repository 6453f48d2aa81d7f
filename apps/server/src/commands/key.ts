import { saying } from '@fsc/domain/input/fields';
import Joi from 'joi';

export const commandKey = saying(
  '{#label} must be 1–200 printable ASCII characters',
  Joi.string().pattern(/^[ -~]{1,200}$/),
);

import Joi from 'joi';
import { id, latitude, longitude, text } from '../input/fields';
import { refuse } from '../refusals';
import type { NewCustomer } from './customer';
import { phone } from './phone';

export const regionId = id(refuse('unknown-region').detail).required();

export const contactFields = {
  name: text('Name', 200),
  phone,
  address: text('Address', 500),
  lat: latitude,
  lng: longitude,
};

export const newCustomer = Joi.object<NewCustomer>({
  ...contactFields,
  id: id().required(),
  regionId,
}).fork(['name', 'phone', 'address'], (field) => field.required());

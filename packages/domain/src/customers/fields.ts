import Joi from 'joi';
import { id, latitude, longitude, text } from '../input/fields';
import { refuse } from '../refusals';
import type { NewCustomer, Pin } from './customer';
import { phone } from './phone';

export const regionId = id(refuse('unknown-region').detail).required();

export const contactFields = {
  name: text('Name', 200),
  phone,
  address: text('Address', 500),
  lat: latitude,
  lng: longitude,
};

/** Half a pin is a slip of the hand. Saving it would quietly leave the customer with none. */
export const wholePin: Joi.CustomValidator<Partial<Pin>> = (customer, helpers) =>
  (typeof customer.lat === 'number') === (typeof customer.lng === 'number')
    ? customer
    : helpers.message({ custom: refuse('half-a-pin').detail });

export const newCustomer = Joi.object<NewCustomer>({
  ...contactFields,
  id: id().required(),
  regionId,
})
  .fork(['name', 'phone', 'address'], (field) => field.required())
  .custom(wholePin);

import Joi from 'joi';
import { id } from '../input/fields';
import { INBOX_SIZE } from './notification';

/** What a device tells the server about its user's notifications, by id. */
export interface Marks {
  /** Raised on the device. Writing to a socket proves nothing, so only this is a delivery. */
  delivered: string[];
  read: string[];
}

const ids = Joi.array().max(INBOX_SIZE).items(id()).default([]);

export const marksInput = Joi.object<Marks>({ delivered: ids, read: ids });

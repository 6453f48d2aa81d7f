import { id, oneOf, optional, text } from '../input/fields';
import { refuse } from '../refusals';
import { categories, priorities } from './complaint';

export const complaintId = id().required();
export const recordRef = { id: id().required(), complaintId };

export const category = oneOf('Choose a category', categories);
export const description = text('Description', 2000, 10);
export const priority = oneOf('Priority must be P1, P2 or P3', priorities);
export const assigneeId = id(refuse('invalid-assignee').detail);
export const nextAction = optional(text('Next step', 500));

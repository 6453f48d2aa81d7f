import { oneOf } from '../input/fields';
import { roles } from './user';

export const roleField = oneOf('Role must be technician, supervisor or admin', roles);

import Joi from 'joi';
import { isAdmin } from '../access/permissions';
import { insert, update } from '../changes/change';
import { command } from '../commands/command';
import { id, optional, text } from '../input/fields';
import { refuse } from '../refusals';
import { username } from './credentials';
import { roleField } from './fields';
import { lacksRegion, type Person, type User } from './user';

const profileFields = {
  id: id().required(),
  name: text('Name', 100),
  role: optional(roleField),
  regionId: optional(id(refuse('unknown-region').detail)),
};

type NewUser = Pick<User, 'id' | 'externalId' | 'name'> & Partial<Pick<User, 'role' | 'regionId'>>;

export const createUser = command<NewUser>({
  input: Joi.object({
    ...profileFields,
    name: profileFields.name.required(),
    externalId: username.required(),
  }),
  needs: (input) => ({ user: input.id, region: input.regionId }),
  allow: ({ actor }) => isAdmin(actor),
  decide(context, { role = null, regionId = null, ...profile }) {
    if (context.user) return [];
    if (regionId && !context.region) return refuse('unknown-region', 'regionId');
    const user: User = { ...profile, role, regionId, active: true };
    if (lacksRegion(user)) return refuse('region-required', 'regionId');
    return [{ action: 'createUser', changes: [insert('users', user)] }];
  },
});

export const editUser = command<Pick<Person, 'id'> & Partial<Person>>({
  input: Joi.object({ ...profileFields, active: Joi.boolean() }),
  needs: (input) => ({ otherActiveAdmin: input.id, user: input.id, region: input.regionId }),
  allow: ({ actor }) => isAdmin(actor),
  decide({ user, otherActiveAdmin, region }, edits) {
    if (!user) return refuse('unknown-record');
    if (edits.regionId && !region) return refuse('unknown-region', 'regionId');
    const edited = { ...user, ...edits };
    if (lacksRegion(edited)) return refuse('region-required', 'regionId');
    if (isAdmin(user) && !isAdmin(edited) && !otherActiveAdmin) return refuse('last-admin');
    return [{ action: 'editUser', changes: [update('users', user, edits)] }];
  },
});

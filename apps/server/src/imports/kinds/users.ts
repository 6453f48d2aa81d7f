import { randomUUID } from 'node:crypto';
import { isAdmin } from '@fsc/domain/access/permissions';
import { createUser } from '@fsc/domain/accounts/commands';
import { roleField } from '@fsc/domain/accounts/fields';
import { lacksRegion, type Role, type User } from '@fsc/domain/accounts/user';
import type { Region } from '@fsc/domain/catalogues/records';
import { insert } from '@fsc/domain/changes/change';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import Joi from 'joi';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { keyOf } from '../cells';
import { allRowsOf, nameOfRegion, revise, type Importer, type RowPlan } from './importer';

interface UserRow {
  username: string;
  name: string;
  role?: Role;
  region?: Region;
}

const roleName = roleField
  .normalize('NFKC')
  .lowercase()
  .replace(/\.$/, '')
  .replace(/^service engineer$/, 'supervisor')
  .replace(/^administrator$/, 'admin');

export async function userImporter(tx: Queryable): Promise<Importer<UserRow>> {
  // As editing a user does, so that two changes at once cannot remove the last admin between them.
  await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended('admins', 0))`);
  const [users, regions] = await Promise.all([allRowsOf(tx, 'users'), allRowsOf(tx, 'regions')]);
  const byUsername = new Map(users.map((user) => [keyOf(user.externalId), user]));
  const adminIds = new Set(users.filter(isAdmin).map(({ id }) => id));
  const newUsers: User[] = [];

  function add({ username, name, role, region }: UserRow): RowPlan | Refusal {
    if (!role) return refuse('role-required', 'role');
    const regionId = region?.id ?? null;
    const user = { id: randomUUID(), externalId: username, name, role, regionId, active: true };
    if (lacksRegion(user)) return refuse('region-required', 'region');

    newUsers.push(user);
    return { changes: [insert('users', user)] };
  }

  function edit(stored: User, { name, role, region }: UserRow): RowPlan | Refusal {
    const edits = { name, role: role ?? stored.role, regionId: region?.id ?? stored.regionId };
    if (lacksRegion(edits)) return refuse('region-required', 'region');

    if (isAdmin({ ...stored, ...edits })) adminIds.add(stored.id);
    else if (adminIds.delete(stored.id) && adminIds.size === 0) return refuse('last-admin', 'role');
    return { changes: [revise('users', stored, edits)] };
  }

  return {
    schema: Joi.object({
      username: createUser.input.extract('externalId'),
      name: createUser.input.extract('name'),
      role: roleName,
      region: nameOfRegion(regions),
    }),
    named: regions,
    newUsers,
    plan(row) {
      const stored = byUsername.get(keyOf(row.username));
      return stored ? edit(stored, row) : add(row);
    },
  };
}

import type { Person } from '../accounts/user';
import type { Complaint } from '../complaints/complaint';

/** The one read rule. The server turns it into SQL; `inScope` tests a single row. */
export type Scope =
  | { kind: 'everything' }
  | { kind: 'region'; regionId: string }
  | { kind: 'own'; userId: string }
  | { kind: 'nothing' };

/** The fields of a complaint that decide who may read it. */
export const readershipFields = ['regionId', 'assigneeId', 'createdBy'] as const;
export type Readership = Pick<Complaint, (typeof readershipFields)[number]>;

export function scopeOf({ id, role, regionId, active }: Person): Scope {
  if (!active) return { kind: 'nothing' };
  if (role === 'admin') return { kind: 'everything' };
  if (role === 'supervisor' && regionId) return { kind: 'region', regionId };
  return role === 'technician' ? { kind: 'own', userId: id } : { kind: 'nothing' };
}

function inScope(scope: Scope, complaint: Readership): boolean {
  switch (scope.kind) {
    case 'everything':
      return true;
    case 'region':
      return complaint.regionId === scope.regionId;
    case 'own':
      return complaint.assigneeId === scope.userId || complaint.createdBy === scope.userId;
    case 'nothing':
      return false;
  }
}

export function mayRead(person: Person, complaint: Readership): boolean {
  return inScope(scopeOf(person), complaint);
}

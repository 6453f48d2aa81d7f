export const roles = ['technician', 'supervisor', 'admin'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  technician: 'Technician',
  supervisor: 'Supervisor',
  admin: 'Admin',
};

/** What colleagues may know of each other. */
export interface Person {
  id: string;
  name: string;
  role: Role | null;
  regionId: string | null;
  active: boolean;
}

export interface User extends Person {
  /** The username, in lower case. */
  externalId: string;
}

export interface SignedInUser extends User {
  mustChangePassword: boolean;
}

export function lacksRegion({ role, regionId }: Pick<Person, 'role' | 'regionId'>): boolean {
  return (role === 'technician' || role === 'supervisor') && regionId === null;
}

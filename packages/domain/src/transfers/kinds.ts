import type { Person, Role } from '../accounts/user';

/** In the order that they are imported: units name their models. */
export const importKinds = ['models', 'parts', 'users', 'units'] as const;
export type ImportKind = (typeof importKinds)[number];

export const exportKinds = [...importKinds, 'complaints', 'replacements'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const kindLabels: Record<ExportKind, string> = {
  models: 'Product models',
  parts: 'Parts',
  users: 'Users',
  units: 'Units',
  complaints: 'Complaints',
  replacements: 'Replacements',
};

const exportsByRole: Record<Role, readonly ExportKind[]> = {
  technician: ['complaints'],
  supervisor: ['models', 'parts', 'units', 'complaints', 'replacements'],
  admin: exportKinds,
};

export function mayExport({ role, active }: Person, kind: ExportKind): boolean {
  return active && role !== null && exportsByRole[role].includes(kind);
}

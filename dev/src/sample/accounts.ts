import type { Role, User } from '@fsc/domain/accounts/user';
import { sampleId } from './ids';

export const SAMPLE_PASSWORD = 'sample-password';

export const regions = ['Pune', 'Nashik'] as const;
export type RegionName = (typeof regions)[number];

interface Account {
  name: string;
  role: Role | null;
  region: RegionName | null;
}

export const accounts = {
  admin: { name: 'Meera Kulkarni', role: 'admin', region: null },
  supervisor: { name: 'Anjali Deshmukh', role: 'supervisor', region: 'Pune' },
  technician: { name: 'Ravi Patil', role: 'technician', region: 'Pune' },
  technician2: { name: 'Imran Shaikh', role: 'technician', region: 'Pune' },
  newcomer: { name: 'Sneha Jadhav', role: 'technician', region: 'Pune' },
  supervisor2: { name: 'Vikram Pawar', role: 'supervisor', region: 'Nashik' },
  norole: { name: 'Karan Mehta', role: null, region: null },
} satisfies Record<string, Account>;

export type Username = keyof typeof accounts;

export function userFrom(username: string, { name, role, region }: Account): User {
  const regionId = region && sampleId('region', region);
  return {
    id: sampleId('user', username),
    externalId: username,
    name,
    role,
    regionId,
    active: true,
  };
}

export function sampleUser(username: Username): User {
  return userFrom(username, accounts[username]);
}

import type { Role } from '@fsc/domain/accounts/user';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Glyph } from '../kit/icon';
import { useUser } from '../session/state';

export interface Destination {
  path: string;
  label: string;
  icon: Glyph;
  /** Everyone, when left out. */
  roles?: Role[];
  /** On a phone, the others are listed under More. */
  inTabBar?: boolean;
}

const destinations: Destination[] = [
  { path: '/', label: 'Complaints', icon: ClipboardList, inTabBar: true },
  { path: '/notifications', label: 'Notifications', icon: Bell, inTabBar: true },
  { path: '/map', label: 'Map', icon: MapIcon, roles: ['supervisor', 'admin'] },
  { path: '/claims', label: 'Claims', icon: ShieldCheck, roles: ['supervisor', 'admin'] },
  { path: '/dashboard', label: 'Dashboard', icon: ChartColumn, roles: ['supervisor', 'admin'] },
  { path: '/admin', label: 'Admin', icon: Settings, roles: ['admin'] },
  { path: '/more', label: 'More', icon: CircleEllipsis, inTabBar: true },
];

export function useDestinations(): Destination[] {
  const { role } = useUser();
  return destinations.filter(({ roles }) => !roles || (role && roles.includes(role)));
}

/** The path of the destination that an address belongs to. */
export function sectionOf(pathname: string): string {
  const section = `/${pathname.split('/')[1] ?? ''}`;
  return ['/complaints', '/customers', '/units'].includes(section) ? '/' : section;
}

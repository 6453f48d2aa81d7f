import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';

export function useUnreadCount(): number {
  return useAtomValue(useSession().inbox).filter(({ read }) => !read).length;
}

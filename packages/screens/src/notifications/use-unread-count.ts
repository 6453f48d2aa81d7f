import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';

export function useUnreadCount(): number {
  return useAtomValue(useSession().notifications.list).filter(({ read }) => !read).length;
}

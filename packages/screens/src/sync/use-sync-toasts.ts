import { useEffect } from 'react';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { titleOf } from './entry-words';

export function useSyncToasts(): void {
  const { events } = useSession();

  useEffect(() => {
    const stops = [
      events.on('turnedDown', (entry) => {
        showToast('error', entry.refusal?.detail ?? 'Needs attention', {
          description: titleOf(entry),
        });
      }),
      events.on('held', () => {
        showToast('warning', 'Work held for a supervisor', {
          description: 'The complaint was reassigned or closed. See Sync.',
        });
      }),
      events.on('caughtUp', (count) => {
        showToast('success', count === 1 ? '1 item synced' : `${count} items synced`);
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [events]);
}

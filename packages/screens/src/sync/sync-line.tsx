import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Tap } from '../kit/tap';
import { radius } from '../kit/theme';
import { useSession } from '../session/context';
import { useIsOnline } from '../session/state';
import { useTimes } from '../time/use-times';
import { useSyncTroubleCount } from './sync-trouble';
import { useUnsent } from './use-unsent';

function summarise(
  { pending, stuck }: ReturnType<typeof useUnsent>,
  troubles: number,
  isOnline: boolean,
  syncedAt: string,
): ComponentProps<typeof Badge> {
  if (stuck.count + troubles > 0) {
    return {
      label: `Needs attention (${stuck.count + troubles})`,
      tone: 'danger',
      icon: TriangleAlert,
      solid: true,
    };
  }
  if (pending.count > 0) {
    const icon = isOnline ? CloudUpload : CloudOff;
    return { label: `${pending.count} pending sync`, tone: 'warning', icon };
  }
  const label = `All sent ${syncedAt}`;
  return isOnline ? { label, tone: 'success', icon: CloudCheck } : { label, icon: CloudOff };
}

/** The permanent line that says whether everything has reached the server. */
export function SyncLine(): ReactNode {
  const session = useSession();
  const unsent = useUnsent();
  const syncedAt = useTimes().clock(useAtomValue(session.profile).serverTime);
  return (
    <Tap
      onPress={() => router.navigate('/sync')}
      style={{ alignItems: 'center', borderRadius: radius.capsule }}
    >
      <Badge {...summarise(unsent, useSyncTroubleCount(), useIsOnline(), syncedAt)} />
    </Tap>
  );
}

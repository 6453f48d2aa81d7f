import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useDevice } from '../device/context';
import { Group, Row } from '../kit/group';
import { useAlertPermission } from './use-alert-permission';

/** Says when this device will stay silent, and how to change that. */
export function PermissionNotice(): ReactNode {
  const { openSettings } = useDevice().alerts;
  const [permission, ask] = useAlertPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Group>
      {permission === 'undecided' ? (
        <Row
          icon={BellRing}
          colour="accent"
          title="Turn on alerts"
          detail="Be told of new jobs, visits and deadlines."
          onPress={() => void ask()}
        />
      ) : (
        <Row
          icon={BellOff}
          title="Alerts are off on this device"
          detail={`This list still fills. To be alerted, allow notifications in the ${openSettings ? 'phone' : 'browser'}’s settings.`}
          onPress={openSettings && (() => void openSettings())}
        />
      )}
    </Group>
  );
}

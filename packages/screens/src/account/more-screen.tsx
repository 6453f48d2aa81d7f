import { roleLabels } from '@fsc/domain/accounts/user';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { UploadSettings } from '../evidence/upload-settings';
import { Fact, Group, Row } from '../kit/group';
import { useIsDesk } from '../kit/theme';
import { useCatalogue, useUser } from '../session/state';
import { useDestinations } from '../shell/destinations';
import { Screen } from '../shell/screen';
import { SignOutButton } from './sign-out-button';

export function MoreScreen(): ReactNode {
  const user = useUser();
  const isDesk = useIsDesk();
  const region = useCatalogue('regions').get(user.regionId ?? '');
  const offTabBar = useDestinations().filter(({ inTabBar }) => !inTabBar && !isDesk);

  return (
    <Screen title="More" back="never">
      {offTabBar.length > 0 && (
        <Group>
          {offTabBar.map(({ path, label, icon }) => (
            <Row key={path} title={label} icon={icon} onPress={() => router.push(path)} />
          ))}
        </Group>
      )}
      <Group title="Your account">
        <Fact label="Name" value={user.name} />
        <Fact label="Username" value={user.externalId} />
        {user.role && <Fact label="Role" value={roleLabels[user.role]} />}
        {region && <Fact label="Region" value={region.name} />}
      </Group>
      <Group>
        <Row title="Sync" icon={RefreshCw} onPress={() => router.push('/sync')} />
        <Row
          title="Change password"
          icon={KeyRound}
          onPress={() => router.push('/more/password')}
        />
      </Group>
      {user.role !== 'admin' && <UploadSettings />}
      <SignOutButton beforehand={() => router.dismissTo('/')} />
    </Screen>
  );
}

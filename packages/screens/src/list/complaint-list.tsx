import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import { router, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import { space } from '../kit/theme';
import { useSession } from '../session/context';
import { useIsOnline } from '../session/state';
import { Screen } from '../shell/screen';
import { Card } from './card';

function openComplaint(id: string): void {
  router.dismissTo('/');
  router.push(`/complaints/${id}`);
}

function logComplaint(): void {
  router.push('/complaints/new');
}

/** Work in hand by deadline, then what awaits review, then the closed, latest first. */
function inWorkingOrder(complaints: ComplaintCard[]): ComplaintCard[] {
  return orderBy(
    complaints,
    [({ closedAt }) => closedAt ?? 'unclosed', ({ resolvedAt }) => resolvedAt ?? '', 'dueAt'],
    ['desc', 'asc', 'asc'],
  );
}

function NoComplaints(): ReactNode {
  const hasCache = useAtomValue(useSession().hasCache);
  if (useIsOnline() && !hasCache) return <Loading label="Fetching your complaints" />;
  return (
    <EmptyState
      icon={ClipboardList}
      title="No complaints yet"
      text="Jobs appear here as soon as they are logged or assigned to you."
    >
      <Button label="New complaint" look="main" icon={Plus} onPress={logComplaint} />
    </EmptyState>
  );
}

export function ComplaintList(): ReactNode {
  const { complaints } = useAtomValue(useSession().view);
  const cards = useMemo(() => inWorkingOrder([...complaints.values()]), [complaints]);
  const pathname = usePathname();
  const isOnline = useIsOnline();

  return (
    <Screen
      title="Complaints"
      back="never"
      scroll="none"
      actions={
        cards.length > 0 && (
          <Button label="New complaint" look="filled" icon={Plus} iconOnly onPress={logComplaint} />
        )
      }
      header={
        !isOnline && <Banner icon={WifiOff} text="Offline. Showing what is saved on this device." />
      }
    >
      <FlashList
        data={cards}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingVertical: space.m }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={NoComplaints}
        renderItem={({ item }) => (
          <Card complaint={item} isSelected={pathname.includes(item.id)} onOpen={openComplaint} />
        )}
      />
    </Screen>
  );
}

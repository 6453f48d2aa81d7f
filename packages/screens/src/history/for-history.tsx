import type { Person } from '@fsc/domain/accounts/user';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { historyFrom, type ServiceHistory } from '@fsc/domain/history/service-history';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { useServerRead, type ServerRead } from '../session/use-server-read';
import { RefusedScreen } from '../shell/refused-screen';
import { Screen } from '../shell/screen';

export interface HistoryProps extends ServiceHistory {
  /** Those of the complaints that are on this device. */
  cached: ComplaintDocument[];
  /** The server could not be asked, so there may be more units and complaints than these. */
  isPartial: boolean;
}

export type HistoryRule = (
  user: Person,
  history: Pick<HistoryProps, 'customer' | 'cached'>,
) => boolean;

const subjects = {
  customers: { title: 'Customer', key: 'customerId' },
  units: { title: 'Unit', key: 'unitId' },
} as const;

function Unread({ refusal, retry }: ServerRead<ServiceHistory>): ReactNode {
  if (!refusal) return <Loading />;
  if (refusal.status === 403) {
    return (
      <EmptyState
        icon={Lock}
        title={refusal.detail}
        text="It may be in another region. Ask your supervisor."
      />
    );
  }
  return (
    <EmptyState icon={WifiOff} title="Not saved on this device" text={refusal.detail}>
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}

/** Makes a route of a screen about the customer or unit named by the `id` in its address. */
export function forHistory(
  kind: keyof typeof subjects,
  HistoryScreen: ComponentType<HistoryProps>,
  mayOpen: HistoryRule = () => true,
): ComponentType {
  const { title, key } = subjects[kind];

  return function HistoryRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { complaints } = useAtomValue(useSession().view);
    const user = useUser();
    const read = useServerRead<ServiceHistory>(`/api/${kind}/${encodeURIComponent(id)}`);
    const cached = [...complaints.values()].filter((complaint) => complaint[key] === id);
    const history = historyFrom(cached, read.data);

    if (!history) {
      return (
        <Screen title={title}>
          <Unread {...read} />
        </Screen>
      );
    }
    if (!mayOpen(user, { ...history, cached })) return <RefusedScreen title={title} />;

    const isPartial = !read.data && read.refusal !== undefined && read.refusal.status !== 403;
    return <HistoryScreen key={id} {...history} cached={cached} isPartial={isPartial} />;
  };
}

import { isAdmin } from '@fsc/domain/access/permissions';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { HistoryProps } from '../history/for-history';
import { HistoryGroup } from '../history/history-group';
import { ShowMore } from '../kit/show-more';
import { Button } from '../kit/button';
import { Fact, Group, Row } from '../kit/group';
import { PartialNotice } from '../session/partial-notice';
import { useCatalogue, useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { UnitRow } from '../units/unit-facts';
import { CustomerFacts } from './customer-facts';
import { mayEditCustomer } from './edit-customer-screen';

export function CustomerScreen({
  customer,
  units,
  complaints,
  cached,
  isPartial,
}: HistoryProps): ReactNode {
  const user = useUser();
  const region = useCatalogue('regions').get(customer.regionId);
  const mayEdit = mayEditCustomer(user, { customer, cached });
  const open = (form: string) => (): void => router.push(`/customers/${customer.id}/${form}`);

  return (
    <Screen
      title={customer.name}
      subtitle="Customer"
      recordId={customer.id}
      actions={mayEdit && <Button label="Edit" icon={Pencil} onPress={open('edit')} />}
    >
      {isPartial && <PartialNotice />}
      <Group>
        <CustomerFacts customer={customer} />
        {region && <Fact label="Region" value={region.name} />}
        {isAdmin(user) && (
          <Row
            title="Move to another region"
            icon={ArrowRightLeft}
            colour="accent"
            onPress={open('move')}
          />
        )}
      </Group>
      <Group title="Products">
        <ShowMore items={units}>{(unit) => <UnitRow key={unit.id} unit={unit} />}</ShowMore>
      </Group>
      <HistoryGroup
        records={complaints}
        units={units}
        whenEmpty="No complaints from this customer"
      />
    </Screen>
  );
}

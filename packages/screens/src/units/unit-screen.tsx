import { mayManage } from '@fsc/domain/access/permissions';
import { invariant } from 'es-toolkit';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { HistoryProps } from '../history/for-history';
import { HistoryGroup } from '../history/history-group';
import { Button } from '../kit/button';
import { Fact, Group, Row } from '../kit/group';
import { PartialNotice } from '../session/partial-notice';
import { useCatalogue, useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { WarrantyFacts } from './unit-facts';

export function UnitScreen({
  customer,
  units: [unit],
  complaints,
  isPartial,
}: HistoryProps): ReactNode {
  invariant(unit, "A unit's history holds the unit");
  const model = useCatalogue('models').get(unit.modelId);
  const mayEdit = mayManage(useUser(), customer);

  return (
    <Screen
      title={unit.serialNo}
      subtitle={model?.name}
      recordId={unit.id}
      actions={
        mayEdit && (
          <Button
            label="Edit"
            icon={Pencil}
            onPress={() => router.push(`/units/${unit.id}/edit`)}
          />
        )
      }
    >
      {isPartial && <PartialNotice />}
      <Group>
        {model?.manufacturer ? <Fact label="Manufacturer" value={model.manufacturer} /> : null}
        <WarrantyFacts unit={unit} />
        {unit.formerSerials.length > 0 && (
          <Fact label="Earlier serials" value={unit.formerSerials.join(', ')} />
        )}
      </Group>
      <Group title="Customer">
        <Row
          title={customer.name}
          detail={customer.address}
          onPress={() => router.push(`/customers/${customer.id}`)}
        />
      </Group>
      <HistoryGroup records={complaints} whenEmpty="No complaints on this unit" />
    </Screen>
  );
}

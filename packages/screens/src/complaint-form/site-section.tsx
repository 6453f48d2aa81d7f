import type { Customer } from '@fsc/domain/customers/customer';
import type { SiteMatch } from '@fsc/domain/search/sites';
import { omit, pick } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CustomerFields } from '../customers/customer-fields';
import { useDevice } from '../device/context';
import { Fields } from '../forms/fields';
import { useEnclosingForm, useField } from '../forms/use-field';
import type { Values } from '../forms/use-form';
import { Banner } from '../kit/banner';
import { Cell, Group, Row } from '../kit/group';
import { useCatalogue, useUser } from '../session/state';
import { UnitFields } from '../units/unit-fields';
import { SiteSearch } from './site-search';

/** The existing records that were chosen. Whatever is not here is being typed in. */
type Picked = Partial<SiteMatch> | null | undefined;

function FindSite({
  onPick,
  onNew,
}: {
  onPick: (match: SiteMatch) => void;
  onNew: () => void;
}): ReactNode {
  const { error } = useField('serialNo');
  return (
    <Group title="Customer and product">
      <SiteSearch error={error && 'Pick a customer, or add a new one'} onPick={onPick} />
      <Row title="New customer" icon={UserRoundPlus} colour="accent" onPress={onNew} />
    </Group>
  );
}

/** Picks or creates the customer and the unit of a new complaint. */
export function SiteSection(): ReactNode {
  const { control, setValue, clearErrors } = useEnclosingForm();
  const { newId } = useDevice().platform;
  const { regionId } = useUser();
  const models = useCatalogue('models');
  const hasCustomer = Boolean(useWatch({ control, name: 'customer.id' }));
  const picked: Picked = useWatch({ control, name: 'picked' });

  function fill(values: Values): void {
    const all = { picked: null, customer: null, serialNo: '', unit: { id: newId() }, ...values };
    for (const [name, value] of Object.entries(all)) setValue(name, value);
    clearErrors();
  }

  function pickCustomer(customer: Customer, more: Values = {}): void {
    fill({ picked: { customer }, customer: omit(customer, ['createdAt']), ...more });
  }

  function pickSite(match: SiteMatch): void {
    const unit = pick(match.unit, ['id', 'modelId', 'installDate', 'warrantyEnd']);
    pickCustomer(match.customer, { picked: match, serialNo: match.unit.serialNo, unit });
  }

  if (!hasCustomer) {
    return (
      <FindSite onPick={pickSite} onNew={() => fill({ customer: { id: newId(), regionId } })} />
    );
  }

  const { customer, unit, unclosedTickets = [] } = picked ?? {};
  return (
    <>
      <Group title={customer ? 'Customer' : 'New customer'}>
        {customer ? (
          <Row title={customer.name} detail={`${customer.phone}\n${customer.address}`} />
        ) : (
          <Cell gap="l">
            <CustomerFields prefix="customer." withRegion />
          </Cell>
        )}
        <Row title="Find another customer" icon={Search} colour="accent" onPress={() => fill({})} />
      </Group>
      {customer && unit ? (
        <Group title="Product">
          <Row title={models.get(unit.modelId)?.name ?? 'Unit'} detail={unit.serialNo} />
          <Row
            title="New unit for this customer"
            icon={Plus}
            colour="accent"
            onPress={() => pickCustomer(customer)}
          />
        </Group>
      ) : (
        <Fields title="New unit">
          <UnitFields prefix="unit." />
        </Fields>
      )}
      {unclosedTickets.length > 0 && (
        <Banner
          text={`This unit already has an unclosed complaint: ${unclosedTickets.join(', ')}`}
        />
      )}
    </>
  );
}

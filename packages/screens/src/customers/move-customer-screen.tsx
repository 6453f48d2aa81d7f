import type { ReactNode } from 'react';
import { useRegionOptions } from '../catalogues/options';
import { Fields, PickerField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useForm } from '../forms/use-form';
import type { HistoryProps } from '../history/for-history';
import { Banner } from '../kit/banner';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';

export function MoveCustomerScreen({ customer, complaints }: HistoryProps): ReactNode {
  const { send } = useSession();
  const regions = useRegionOptions();
  const unclosed = complaints.filter(({ status }) => status !== 'Closed').length;
  const form = useForm({
    defaults: { regionId: customer.regionId },
    send: ({ regionId }) => send('moveCustomer', { customerId: customer.id, regionId }),
    onSaved: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      title="Move to another region"
      subtitle={customer.name}
      saveLabel="Move customer"
    >
      <Fields>
        <PickerField
          name="regionId"
          label="Region"
          hint="Their units and complaints move with them"
          options={regions}
        />
      </Fields>
      {unclosed > 0 && (
        <Banner
          text={`Their unclosed complaints (${unclosed}) will be unassigned, for the new region's supervisors to assign.`}
        />
      )}
    </FormScreen>
  );
}

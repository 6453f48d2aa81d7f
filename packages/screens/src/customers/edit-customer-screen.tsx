import { mayManage } from '@fsc/domain/access/permissions';
import { worksForCustomerOf } from '@fsc/domain/customers/permissions';
import type { ReactNode } from 'react';
import { Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import type { HistoryProps, HistoryRule } from '../history/for-history';
import { useUser } from '../session/state';
import { CustomerFields } from './customer-fields';

export const mayEditCustomer: HistoryRule = (user, { customer, cached }) =>
  mayManage(user, customer) || cached.some((job) => worksForCustomerOf(user, job));

export function EditCustomerScreen({ customer, cached }: HistoryProps): ReactNode {
  const user = useUser();
  const { id: customerId, name, phone, address } = customer;

  // A supervisor needs no complaint, unless the customer has yet to reach the server with one.
  const through = mayManage(user, customer)
    ? cached.find(({ ticketNo }) => ticketNo === null)
    : cached.find((complaint) => worksForCustomerOf(user, complaint));

  const form = useCommandForm('editCustomer', {
    defaults: { name, phone, address, lat: customer.lat ?? '', lng: customer.lng ?? '' },
    toInput({ lat, lng }, edits) {
      const pin = 'lat' in edits || 'lng' in edits ? { lat, lng } : {};
      return { ...edits, ...pin, customerId, complaintId: through?.id };
    },
    needsServer: () => cached.length === 0,
  });

  return (
    <FormScreen form={form} title="Edit customer" subtitle={name} saveLabel="Save customer">
      <Fields>
        <CustomerFields />
      </Fields>
    </FormScreen>
  );
}

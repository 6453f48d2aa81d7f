import type { Customer } from '@fsc/domain/customers/customer';
import type { ReactNode } from 'react';
import { Cell, Fact } from '../kit/group';
import { SitePin } from '../places/site-pin';
import { ContactButtons } from './contact-buttons';

/** How to reach a customer, as rows of a group. */
export function CustomerFacts({ customer }: { customer: Customer }): ReactNode {
  return (
    <>
      <Fact label="Phone" value={customer.phone} />
      <Fact label="Address" value={customer.address} />
      <Cell>
        <ContactButtons customer={customer} />
        <SitePin customer={customer} />
      </Cell>
    </>
  );
}

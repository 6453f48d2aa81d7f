import { siteOf } from '@fsc/domain/complaints/document';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { CustomerFacts } from '../customers/customer-facts';
import { Group, Row } from '../kit/group';
import { UnitRow, WarrantyFacts } from '../units/unit-facts';

/** The complaint's customer and product. Its children are further rows about the product. */
export function SiteSections({ children }: { children?: ReactNode }): ReactNode {
  const { customer, unit } = siteOf(useComplaint());
  return (
    <>
      <Group title="Customer">
        <Row title={customer.name} onPress={() => router.push(`/customers/${customer.id}`)} />
        <CustomerFacts customer={customer} />
      </Group>
      <Group title="Product">
        <UnitRow unit={unit} />
        <WarrantyFacts unit={unit} />
        {children}
      </Group>
    </>
  );
}

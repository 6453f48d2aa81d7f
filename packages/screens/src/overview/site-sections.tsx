import { siteOf } from '@fsc/domain/complaints/document';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { Fact, Group, Row } from '../kit/group';
import { useCatalogue } from '../session/state';
import { formatDay } from '../time/format';

export function SiteSections(): ReactNode {
  const { customer, unit } = siteOf(useComplaint());
  const model = useCatalogue('models').get(unit.modelId);
  return (
    <>
      <Group title="Customer">
        <Row title={customer.name} detail={customer.address} />
        <Fact label="Phone" value={customer.phone} />
      </Group>
      <Group title="Product">
        <Row title={model?.name ?? 'Unit'} detail={unit.serialNo} />
        <Fact label="Installed" value={formatDay(unit.installDate)} />
        <Fact label="Warranty ends" value={formatDay(unit.warrantyEnd)} />
      </Group>
    </>
  );
}

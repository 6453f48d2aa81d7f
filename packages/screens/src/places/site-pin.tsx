import type { Customer } from '@fsc/domain/customers/customer';
import { positionOf, type Position } from '@fsc/domain/places/position';
import { useMemo, type ReactNode } from 'react';
import { Detail } from '../kit/text';
import { useColours, useIsDesk } from '../kit/theme';
import { formatPosition } from './format';
import { MapView } from './map-view';
import { frameAround } from './service-area';

function StillMap({ lat, lng, name }: Position & { name: string }): ReactNode {
  const frame = useMemo(() => frameAround([{ lat, lng }]), [lat, lng]);
  const colour = useColours().accent;
  return (
    <MapView
      label="Map of the site"
      isStill
      frame={frame}
      pins={[{ id: 'site', lat, lng, label: name, colour }]}
      style={{ height: useIsDesk() ? 220 : 170 }}
    />
  );
}

/** Where a customer is: on a map if the device has one, and always as coordinates. */
export function SitePin({ customer }: { customer: Customer }): ReactNode {
  const pin = positionOf(customer);
  if (!pin) return <Detail>No pin yet, so Navigate uses the address</Detail>;
  return (
    <>
      <StillMap {...pin} name={customer.name} />
      <Detail selectable>Pin: {formatPosition(pin)}</Detail>
    </>
  );
}

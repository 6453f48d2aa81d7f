import type { Customer } from '@fsc/domain/customers/customer';
import { diallable } from '@fsc/domain/customers/phone';
import { destinationOf } from '@fsc/domain/places/position';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useDevice } from '../device/context';
import { Button } from '../kit/button';
import { Inline } from '../kit/layout';
import { showToast } from '../kit/show-toast';

interface Props {
  customer: Pick<Customer, 'phone' | 'address' | 'lat' | 'lng'>;
  /** `plain` suits the foot of a card, and `icons` a corner of one. */
  look?: 'tinted' | 'plain' | 'icons';
}

export function ContactButtons({ customer, look = 'tinted' }: Props): ReactNode {
  const { links } = useDevice();
  const shape = look === 'icons' ? { iconOnly: true } : { look, grow: true };

  function call(): void {
    links
      .call(diallable(customer.phone))
      .catch(() => showToast('error', 'This device cannot make calls'));
  }

  function navigate(): void {
    links
      .navigate(destinationOf(customer))
      .catch(() => showToast('error', 'This device has no maps app'));
  }

  return (
    <Inline wrap={look !== 'icons'}>
      <Button label="Call" icon={Phone} onPress={call} {...shape} />
      <Button label="Navigate" icon={Navigation} onPress={navigate} {...shape} />
    </Inline>
  );
}

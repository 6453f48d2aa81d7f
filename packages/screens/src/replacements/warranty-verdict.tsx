import type { Replacement } from '@fsc/domain/replacements/replacement';
import {
  lapsedWhileWaiting,
  REPORTED_IN_WARRANTY,
  warrantyLabel,
} from '@fsc/domain/replacements/verdict';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { Badge } from '../kit/badge';
import { Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { useOrganisation } from '../session/state';
import { formatDay } from '../time/format';

export function WarrantyVerdict(
  swap: Pick<Replacement, 'underWarranty' | 'warrantyEnd'>,
): ReactNode {
  const { underWarranty, warrantyEnd } = swap;
  const hasLapsed = lapsedWhileWaiting(useComplaint(), swap, useOrganisation().timeZone);
  return (
    <>
      <Inline wrap>
        <Badge
          label={warrantyLabel(swap)}
          tone={underWarranty ? 'success' : 'neutral'}
          icon={underWarranty ? ShieldCheck : ShieldOff}
        />
        <Detail>
          {underWarranty ? 'until' : 'ended'} {formatDay(warrantyEnd)}
        </Detail>
      </Inline>
      {hasLapsed && (
        <Text kind="label" colour="warning">
          {REPORTED_IN_WARRANTY}
        </Text>
      )}
    </>
  );
}

import type { ProductUnit } from '@fsc/domain/units/unit';
import { isUnderWarranty } from '@fsc/domain/units/warranty';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Fact, Row } from '../kit/group';
import { useCatalogue } from '../session/state';
import { formatDay } from '../time/format';
import { useTimes } from '../time/use-times';

interface Props {
  unit: ProductUnit;
}

/** Leads to the unit's page. */
export function UnitRow({ unit }: Props): ReactNode {
  const model = useCatalogue('models').get(unit.modelId);
  return (
    <Row
      title={model?.name ?? 'Unit'}
      detail={unit.serialNo}
      onPress={() => router.push(`/units/${unit.id}`)}
    />
  );
}

/** A unit's dates and today's warranty status, as rows of a group. */
export function WarrantyFacts({ unit }: Props): ReactNode {
  const { now, timeZone } = useTimes();
  const isCovered = isUnderWarranty(unit, now, timeZone);
  return (
    <>
      <Fact label="Installed" value={formatDay(unit.installDate)} />
      <Fact label="Warranty">
        <Badge
          label={`${isCovered ? 'Covered until' : 'Ended'} ${formatDay(unit.warrantyEnd)}`}
          tone={isCovered ? 'success' : 'warning'}
          icon={isCovered ? ShieldCheck : ShieldOff}
        />
      </Fact>
    </>
  );
}

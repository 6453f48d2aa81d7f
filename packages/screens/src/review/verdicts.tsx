import {
  deviceTimeWords,
  slaByDeviceTime,
  warrantyByDeviceTime,
  type DeviceTime,
} from '@fsc/domain/audit/device-time';
import { isStanding } from '@fsc/domain/replacements/replacement';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { Badge } from '../kit/badge';
import { Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { useTimes } from '../time/use-times';

function ByDeviceTime({ times }: { times: DeviceTime | undefined }): ReactNode {
  const { moment } = useTimes();
  if (!times) return null;
  return (
    <Text kind="label" colour="warning">
      {deviceTimeWords(times, moment)}
    </Text>
  );
}

/** The SLA verdict and each swap's warranty verdict, and whether they rest on a phone's clock. */
export function Verdicts(): ReactNode {
  const complaint = useComplaint();
  const { timeZone } = useTimes();
  return (
    <>
      <Inline wrap>
        <Badge
          label={complaint.slaBreached ? 'Finished after the deadline' : 'Finished in time'}
          tone={complaint.slaBreached ? 'danger' : 'success'}
        />
        <ByDeviceTime times={slaByDeviceTime(complaint)} />
      </Inline>
      {complaint.replacements.filter(isStanding).map((swap) => (
        <Inline key={swap.id} wrap>
          <Badge
            label={swap.underWarranty ? 'Swapped under warranty' : 'Swapped out of warranty'}
            tone={swap.underWarranty ? 'success' : 'warning'}
          />
          <Detail>
            {swap.oldSerial} to {swap.newSerial}
          </Detail>
          <ByDeviceTime times={warrantyByDeviceTime(swap, timeZone)} />
        </Inline>
      ))}
    </>
  );
}

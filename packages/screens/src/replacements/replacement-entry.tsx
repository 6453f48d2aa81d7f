import { supervises } from '@fsc/domain/access/permissions';
import { deviceTimeWords, warrantyByDeviceTime } from '@fsc/domain/audit/device-time';
import { isStanding, voidableSwap, type Replacement } from '@fsc/domain/replacements/replacement';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { EvidenceGrid } from '../evidence/evidence-grid';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Cell } from '../kit/group';
import { Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { SyncMark } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';
import { WarrantyVerdict } from './warranty-verdict';

export function serialsOf({ oldSerial, newSerial }: Replacement): string {
  return `${oldSerial} replaced with ${newSerial}`;
}

export function ReplacementEntry({ swap }: { swap: Replacement }): ReactNode {
  const complaint = useComplaint();
  const nameOf = useNameOf();
  const { moment, timeZone } = useTimes();
  const mayVoid = useMay(supervises) && voidableSwap(complaint)?.id === swap.id;
  const deviceTime = isStanding(swap) && warrantyByDeviceTime(swap, timeZone);

  return (
    <Cell>
      <Inline wrap>
        <Text kind="strong" selectable>
          {serialsOf(swap)}
        </Text>
        {!isStanding(swap) && <Badge label="Voided" tone="danger" />}
        <SyncMark id={swap.id} />
      </Inline>
      {isStanding(swap) ? <WarrantyVerdict {...swap} /> : <Text>{swap.voidReason}</Text>}
      {deviceTime && <Detail>{deviceTimeWords(deviceTime, moment)}</Detail>}
      <EvidenceGrid items={complaint.evidence.filter(({ id }) => swap.evidenceIds.includes(id))} />
      <Detail>
        {nameOf(swap.createdBy)} · {moment(swap.createdAt)}
      </Detail>
      {mayVoid && (
        <Inline>
          <Button
            label="Void replacement"
            tone="danger"
            onPress={() => router.push(`/complaints/${complaint.id}/replacements/${swap.id}/void`)}
          />
        </Inline>
      )}
    </Cell>
  );
}

import { mayManage } from '@fsc/domain/access/permissions';
import { isLive, partRequestLabels, type PartRequest } from '@fsc/domain/parts/part-request';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMay, useNameOf } from '../complaint/context';
import { report } from '../forms/report';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Cell } from '../kit/group';
import { Column, Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import type { Tone } from '../kit/theme';
import { useSession } from '../session/context';
import { SyncMark } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';
import { useRequestTitle } from './catalogue';

const tones: Record<PartRequest['status'], Tone> = {
  requested: 'warning',
  approved: 'active',
  rejected: 'danger',
  installed: 'success',
  cancelled: 'neutral',
};

function Actions({ request }: { request: PartRequest }): ReactNode {
  const { id, complaintId, status, assignedSerial } = request;
  const { submit } = useSession();
  const mayDecide = useMay(mayManage);
  const mayWork = useMay();
  if (!mayDecide && !mayWork) return null;

  const open = (form: string) => () =>
    router.push(`/complaints/${complaintId}/parts/${id}/${form}`);
  const install = (): Promise<boolean> => report(submit('installPart', { id, complaintId }));
  return (
    <Inline wrap>
      {status === 'requested' && mayDecide && (
        <>
          <Button label="Approve" onPress={open('approve')} />
          <Button label="Reject" tone="danger" onPress={open('reject')} />
        </>
      )}
      {status === 'approved' && mayWork && <Button label="Mark installed" onPress={install} />}
      {status === 'approved' && mayDecide && (
        <Button
          label={assignedSerial ? 'Change stock serial' : 'Assign stock serial'}
          onPress={open('serial')}
        />
      )}
      {mayWork && <Button label="Cancel request" look="plain" onPress={open('cancel')} />}
    </Inline>
  );
}

export function RequestEntry({ request }: { request: PartRequest }): ReactNode {
  const { status, assignedSerial, decidedBy, note } = request;
  const nameOf = useNameOf();
  const { moment } = useTimes();
  return (
    <Cell gap="m">
      <Column gap="xs">
        <Inline wrap>
          <Text kind="strong">{useRequestTitle(request)}</Text>
          <Badge label={partRequestLabels[status]} tone={tones[status]} />
          <SyncMark id={request.id} />
        </Inline>
        <Text selectable>{request.reason}</Text>
        {assignedSerial ? <Text selectable>Stock serial: {assignedSerial}</Text> : null}
        {note ? <Text selectable>Note: {note}</Text> : null}
        <Detail>
          {nameOf(request.requestedBy)} · {moment(request.createdAt)}
          {decidedBy ? ` · decided by ${nameOf(decidedBy)}` : ''}
        </Detail>
      </Column>
      {isLive(request) && <Actions request={request} />}
    </Cell>
  );
}

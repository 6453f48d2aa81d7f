import { mayFinishUnsigned } from '@fsc/domain/sign-off/finish-unsigned';
import {
  currentSignOff,
  NOT_SIGNED_BY_CUSTOMER,
  type SignOff,
} from '@fsc/domain/sign-off/sign-off';
import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { SignatureImage } from '../evidence/signature-image';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Cell, Fact, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { Detail, Text } from '../kit/text';
import { SyncMark } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';
import { Summary } from './summary';

function SignOffRecord({ signOff }: { signOff: SignOff }): ReactNode {
  const isEarlier = signOff.reopenCount < useComplaint().reopenCount;
  const nameOf = useNameOf();
  const { moment } = useTimes();
  return (
    <Group>
      <Cell gap="xs">
        <Inline wrap>
          <Text kind="strong">{signOff.customerName}</Text>
          {signOff.unsignedReason ? <Badge label={NOT_SIGNED_BY_CUSTOMER} tone="warning" /> : null}
          {isEarlier && <Badge label="Before the reopen" />}
          <SyncMark id={signOff.id} />
        </Inline>
        <Detail>
          {moment(signOff.signedAt)} · taken by {nameOf(signOff.collectedBy)}
        </Detail>
      </Cell>
      {signOff.unsignedReason ? <Fact label="Reason" value={signOff.unsignedReason} /> : null}
      {signOff.remark ? <Fact label="Remark" value={signOff.remark} /> : null}
      <Summary text={signOff.summary} />
      <Cell>
        <SignatureImage signOff={signOff} />
      </Cell>
    </Group>
  );
}

export function SignOffTab(): ReactNode {
  const complaint = useComplaint();
  const label = currentSignOff(complaint) ? 'Take sign-off again' : 'Take sign-off';
  const takeButton = useMay() && complaint.status !== 'Resolved' && (
    <Button
      label={label}
      icon={Signature}
      onPress={() => router.push(`/complaints/${complaint.id}/sign-off`)}
    />
  );

  const finishButton = useMay(mayFinishUnsigned) && !currentSignOff(complaint) && (
    <Button
      label="Finish without the customer"
      look="plain"
      onPress={() => router.push(`/complaints/${complaint.id}/finish-unsigned`)}
    />
  );

  if (complaint.signOffs.length === 0) {
    return (
      <EmptyState
        icon={Signature}
        title="Not signed off yet"
        text="The customer reads a summary of the work and signs on this screen."
      >
        {takeButton}
        {finishButton}
      </EmptyState>
    );
  }
  return (
    <>
      {takeButton}
      {finishButton}
      {complaint.signOffs.toReversed().map((signOff) => (
        <SignOffRecord key={signOff.id} signOff={signOff} />
      ))}
    </>
  );
}

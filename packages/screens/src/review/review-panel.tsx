import { mayManage } from '@fsc/domain/access/permissions';
import { currentSignOff, NOT_SIGNED_BY_CUSTOMER } from '@fsc/domain/sign-off/sign-off';
import { currentResolution } from '@fsc/domain/work-logs/work-log';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { EvidenceGrid } from '../evidence/evidence-grid';
import { SignatureImage } from '../evidence/signature-image';
import { Badge } from '../kit/badge';
import { Cell, Group } from '../kit/group';
import { Column, Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { CloseButton } from '../status/close-button';
import { useTimes } from '../time/use-times';
import { Verdicts } from './verdicts';

function Resolution(): ReactNode {
  const log = currentResolution(useComplaint());
  const nameOf = useNameOf();
  const { moment } = useTimes();
  if (!log) return null;
  return (
    <Column gap="xs">
      <Text kind="strong">{log.text}</Text>
      <Detail>
        {nameOf(log.authorId)} · {moment(log.createdAt)}
      </Detail>
    </Column>
  );
}

function Signature(): ReactNode {
  const signOff = currentSignOff(useComplaint());
  const { moment } = useTimes();
  if (!signOff) return null;
  return (
    <Column gap="xs" style={styles.half}>
      <SignatureImage signOff={signOff} />
      <Detail>
        Signed by {signOff.customerName} · {moment(signOff.signedAt)}
      </Detail>
      {signOff.unsignedReason ? (
        <Inline wrap>
          <Badge label={NOT_SIGNED_BY_CUSTOMER} tone="warning" />
          <Detail>{signOff.unsignedReason}</Detail>
        </Inline>
      ) : null}
      {signOff.remark ? <Text>“{signOff.remark}”</Text> : null}
    </Column>
  );
}

/** All that the decision on a Resolved complaint rests on, for those who may close it. */
export function ReviewPanel(): ReactNode {
  const { status, evidence } = useComplaint();
  if (!useMay(mayManage) || status !== 'Resolved') return null;
  return (
    <Column role="region" aria-label="Review">
      <Group title="Review">
        <Cell>
          <Inline wrap gap="l" style={styles.halves}>
            <Column style={styles.half}>
              <Resolution />
              <Verdicts />
            </Column>
            <Signature />
          </Inline>
        </Cell>
        <Cell>
          {evidence.length > 0 ? (
            <EvidenceGrid items={evidence} />
          ) : (
            <Detail>No photos or videos were taken.</Detail>
          )}
        </Cell>
      </Group>
      <CloseButton label="Accept and close" look="main" />
    </Column>
  );
}

const styles = StyleSheet.create({
  halves: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});

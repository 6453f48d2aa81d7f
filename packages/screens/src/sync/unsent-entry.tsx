import { needsAttention, type OutboxEntry } from '@fsc/client/outbox/entry';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Detail, Text } from '../kit/text';
import { useSession } from '../session/context';
import { useCachedComplaint } from '../session/state';
import { correctionPathOf } from './corrections';
import { titleOf, wordsOf } from './entry-words';
import { Remedies } from './remedies';
import { UnsentCell } from './unsent-cell';

const DISCARD_COMPLAINT_WARNING =
  'Any work that you recorded on this complaint cannot be sent without it. That work stays on this screen until you discard it too.';

/** Explains a refusal that the user cannot correct in a form. */
function getRefusalAdvice(entry: OutboxEntry, isComplaintMissing: boolean): string | undefined {
  if (entry.state !== 'refused') return undefined;
  if (isComplaintMissing && entry.refusal?.code === 'not-permitted') {
    return 'Its complaint was discarded or is no longer yours. Note down what you need, then discard this.';
  }
  if (entry.name === 'recordSignOff') {
    return 'A signature cannot be corrected. Discard it and take the sign-off again.';
  }
  return undefined;
}

/** One command in the outbox: what it holds, why it is still here, and what can be done. */
export function UnsentEntry({ entry, why }: { entry: OutboxEntry; why?: string }): ReactNode {
  const { retry, discard } = useSession();
  const words = wordsOf(entry);
  const complaint = useCachedComplaint(entry.complaintId ?? '');
  // A complaint's forms cannot open once it has left the device, as after its creation is discarded.
  const needsComplaint = entry.complaintId !== null && entry.name !== 'createComplaint';
  const isComplaintMissing = needsComplaint && complaint === undefined;
  const advice = getRefusalAdvice(entry, isComplaintMissing);

  return (
    <UnsentCell title={titleOf(entry)} complaintId={entry.complaintId} at={entry.at}>
      {words ? <Text selectable>{words}</Text> : null}
      {why ? (
        <Text kind="label" colour="warning">
          {why}
        </Text>
      ) : null}
      {entry.refusal && <Banner tone="danger" text={entry.refusal.detail} />}
      {advice ? <Detail>{advice}</Detail> : null}
      {needsAttention(entry) && (
        <Remedies
          correctionPath={isComplaintMissing ? undefined : correctionPathOf(entry)}
          discardWarning={entry.name === 'createComplaint' ? DISCARD_COMPLAINT_WARNING : undefined}
          retry={() => retry(entry)}
          discard={() => discard(entry)}
        />
      )}
      {entry.state === 'dropped' && (
        <Button label="Dismiss" onPress={() => report(discard(entry))} />
      )}
    </UnsentCell>
  );
}

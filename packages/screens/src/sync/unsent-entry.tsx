import { needsAttention, type OutboxEntry } from '@fsc/client/outbox/entry';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { captionOf } from '../complaint/context';
import { report } from '../forms/report';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Cell } from '../kit/group';
import { Column, Inline } from '../kit/layout';
import { Confirm } from '../kit/sheet';
import { Detail, Text } from '../kit/text';
import { useSession } from '../session/context';
import { useCachedComplaint } from '../session/state';
import { useTimes } from '../time/use-times';
import { correctionPathOf } from './corrections';
import { titleOf, wordsOf } from './entry-words';

function Remedies({ entry }: { entry: OutboxEntry }): ReactNode {
  const { retry, discard } = useSession();
  const [isDiscarding, setDiscarding] = useState(false);
  const correctionPath = correctionPathOf(entry);

  return (
    <Inline wrap>
      {correctionPath ? (
        <Button label="Correct" look="filled" onPress={() => router.push(correctionPath)} />
      ) : null}
      <Button label="Retry" onPress={() => report(retry(entry))} />
      <Button label="Discard" look="plain" tone="danger" onPress={() => setDiscarding(true)} />
      {isDiscarding && (
        <Confirm
          title="Discard this work?"
          text="It never reached the server, so it will be gone for good."
          action="Discard for good"
          onConfirm={() => report(discard(entry))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Inline>
  );
}

/** One command in the outbox: what it holds, why it is still here, and what can be done. */
export function UnsentEntry({ entry, why }: { entry: OutboxEntry; why?: string }): ReactNode {
  const { discard } = useSession();
  const complaint = useCachedComplaint(entry.complaintId ?? '');
  const when = useTimes().moment(entry.at);
  const words = wordsOf(entry);

  return (
    <Cell>
      <Column gap="none">
        <Text kind="strong">{titleOf(entry)}</Text>
        <Detail>{complaint ? `${captionOf(complaint)} · ${when}` : when}</Detail>
      </Column>
      {words ? <Text selectable>{words}</Text> : null}
      {why ? (
        <Text kind="label" colour="warning">
          {why}
        </Text>
      ) : null}
      {entry.refusal && <Banner tone="danger" text={entry.refusal.detail} />}
      {needsAttention(entry) && <Remedies entry={entry} />}
      {entry.state === 'dropped' && (
        <Button label="Dismiss" onPress={() => report(discard(entry))} />
      )}
    </Cell>
  );
}

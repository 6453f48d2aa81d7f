import type { Refusal } from '@fsc/domain/refusals';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { Inline } from '../kit/layout';
import { Confirm } from '../kit/sheet';

interface Props {
  correctionPath?: string;
  /** A further consequence of discarding, added to the confirmation. */
  discardWarning?: string;
  retry: () => Promise<Refusal | undefined>;
  discard: () => Promise<Refusal | undefined>;
}

/** What can be done about work that needs attention. */
export function Remedies({
  correctionPath,
  discardWarning = '',
  retry,
  discard,
}: Props): ReactNode {
  const [isDiscarding, setDiscarding] = useState(false);
  return (
    <Inline wrap>
      {correctionPath ? (
        <Button label="Correct" look="filled" onPress={() => router.push(correctionPath)} />
      ) : null}
      <Button label="Retry" onPress={() => report(retry())} />
      <Button label="Discard" look="plain" tone="danger" onPress={() => setDiscarding(true)} />
      {isDiscarding && (
        <Confirm
          title="Discard this work?"
          text={`It never reached the server, so it will be gone for good. ${discardWarning}`}
          action="Discard for good"
          onConfirm={() => report(discard())}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Inline>
  );
}

import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import type { ReactNode } from 'react';
import { HeldMedia } from '../evidence/held-media';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Cell } from '../kit/group';
import { Column, Inline } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { titleOf, wordsOf } from '../sync/entry-words';
import { useTimes } from '../time/use-times';

interface Props {
  work: HeldWorkDocument;
  /** Whose work it is, or which ticket it was for. */
  source: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function HeldItem({ work, source, onDismiss, children }: Props): ReactNode {
  const when = useTimes().moment(work.at);
  const words = wordsOf(work);
  return (
    <Cell>
      <Inline>
        <Column gap="none" grow>
          <Text kind="strong">{titleOf(work)}</Text>
          <Detail>{`${source} · ${when}`}</Detail>
        </Column>
        {onDismiss && <Button label="Dismiss" look="plain" tone="danger" onPress={onDismiss} />}
      </Inline>
      {words ? <Text selectable>{words}</Text> : null}
      <HeldMedia work={work} />
      {work.obstacle ? <Banner text={`Could not be accepted: ${work.obstacle}`} /> : null}
      {children}
    </Cell>
  );
}

import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef, type ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { report } from '../forms/report';
import { useNewId } from '../forms/use-new-id';
import { Button } from '../kit/button';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { useCatalogue } from '../session/state';
import { Screen } from '../shell/screen';
import { useGoBack } from '../shell/use-go-back';

/** The routine job's resolution log, in one tap and with no typing. */
export function WorkDoneScreen(): ReactNode {
  const complaint = useComplaint();
  const { id: complaintId, reopenCount } = complaint;
  const { submit } = useSession();
  const goBack = useGoBack();
  const id = useNewId();
  const hasChosen = useRef(false);
  const phrases = [...useCatalogue('resolutionPhrases').values()].filter((row) => !row.archived);

  async function choose(text: string): Promise<void> {
    if (hasChosen.current) return;
    hasChosen.current = true;
    const log = { id, complaintId, type: 'resolution', text, reopenCount };
    if (await report(submit('addWorkLog', log))) goBack();
    else hasChosen.current = false;
  }

  return (
    <Screen
      title="Work done"
      subtitle={captionOf(complaint)}
      footer={
        <Button
          label="Write my own"
          icon={PenLine}
          onPress={() => router.replace(`/complaints/${complaintId}/log?type=resolution`)}
        />
      }
    >
      {phrases.length === 0 ? (
        <EmptyState
          icon={PenLine}
          title="No phrases yet"
          text="Write what you did. Your admin can add the common ones."
        />
      ) : (
        <Group title="Tap what you did" note="It is saved as the resolution in the work log.">
          {sortBy(phrases, ['text']).map((phrase) => (
            <Row
              key={phrase.id}
              title={phrase.text}
              colour="accent"
              onPress={() => void choose(phrase.text)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

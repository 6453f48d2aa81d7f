import { ticketLabel } from '@fsc/domain/complaints/complaint';
import { assignComplaint } from '@fsc/domain/complaints/assign';
import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { validate } from '@fsc/domain/input/validate';
import type { Refusal } from '@fsc/domain/refusals';
import { isUnresolved } from '@fsc/domain/search/queues';
import { counted } from '@fsc/domain/words';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { SaveButton } from '../forms/save-button';
import { FormContext } from '../forms/use-field';
import { useForm } from '../forms/use-form';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Column, Inline } from '../kit/layout';
import { Sheet } from '../kit/sheet';
import { showToast } from '../kit/show-toast';
import { space } from '../kit/theme';
import { useSession } from '../session/context';
import { AssigneeField } from './assignee-field';

function jobs(count: number): string {
  return counted(count, 'job');
}

interface SheetProps {
  chosen: ComplaintCard[];
  onAssigned: () => void;
  onClose: () => void;
}

function AssignSheet({ chosen, onAssigned, onClose }: SheetProps): ReactNode {
  const session = useSession();
  const store = useStore();

  /** One refusal stops no other job. Saving again is safe, since a repeat changes nothing. */
  async function assignAll(assigneeId: unknown): Promise<Refusal | undefined> {
    const refusals: Refusal[] = [];
    for (const card of chosen) {
      const input = { complaintId: card.id, assigneeId };
      const invalid = validate(assignComplaint.input, input).refusal;
      if (invalid) return invalid;

      const isOnDevice = store.get(session.view).complaints.has(card.id);
      const refusal = await (isOnDevice ? session.submit : session.send)('assignComplaint', input);
      if (refusal) refusals.push({ ...refusal, detail: `${ticketLabel(card)}: ${refusal.detail}` });
    }
    const [first] = refusals;
    const tally = `Assigned ${chosen.length - refusals.length} of ${jobs(chosen.length)}`;
    return first && { ...first, fields: {}, detail: `${tally}. ${first.detail}` };
  }

  const form = useForm({
    defaults: {},
    send: ({ assigneeId }) => assignAll(assigneeId),
    onSaved() {
      showToast('success', `Assigned ${jobs(chosen.length)}`);
      onAssigned();
    },
  });

  return (
    <FormContext value={form}>
      <Sheet
        title={`Assign ${jobs(chosen.length)}`}
        onClose={onClose}
        footer={<SaveButton label="Assign" />}
      >
        <AssigneeField regionId={chosen[0]?.regionId ?? ''} />
      </Sheet>
    </FormContext>
  );
}

interface Props {
  cards: ComplaintCard[];
  checkedIds: string[];
  /** Nothing ends the choosing. */
  onCheck: (ids: string[] | undefined) => void;
}

/** The bar over the list while several complaints are being chosen for one assignee. */
export function BulkAssign({ cards, checkedIds, onCheck }: Props): ReactNode {
  // Fixed when the sheet opens, since each job may leave the list as soon as it is assigned.
  const [chosen, setChosen] = useState<ComplaintCard[]>();
  const checked = cards.filter(({ id }) => checkedIds.includes(id));
  const spansRegions = new Set(checked.map(({ regionId }) => regionId)).size > 1;
  const hasAny = checked.length > 0;

  return (
    <Column gap="s" style={{ paddingBottom: space.s }}>
      <Inline wrap>
        <Button
          label={hasAny ? 'Select none' : 'Select all'}
          onPress={() => onCheck(hasAny ? [] : cards.filter(isUnresolved).map(({ id }) => id))}
        />
        <Button
          label={`Assign ${jobs(checked.length)}`}
          look="filled"
          grow
          disabled={!hasAny || spansRegions}
          onPress={() => setChosen(checked)}
        />
      </Inline>
      {spansRegions && <Banner text="Choose jobs of one region at a time." />}
      {chosen && (
        <AssignSheet
          chosen={chosen}
          onAssigned={() => onCheck(undefined)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Column>
  );
}

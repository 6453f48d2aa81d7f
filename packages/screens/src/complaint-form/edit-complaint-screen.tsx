import { mayManage, mayWorkOn } from '@fsc/domain/access/permissions';
import type { Refusal } from '@fsc/domain/refusals';
import type { ReactNode } from 'react';
import { captionOf, useComplaint, useMay, type Rule } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import type { Values } from '../forms/use-form';
import { useRefusedEntry } from '../forms/use-refused-entry';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';
import { PriorityField, ProblemFields } from './problem-fields';

export const mayEdit: Rule = (user, complaint) =>
  mayWorkOn(user, complaint) || mayManage(user, complaint);

export function EditComplaintScreen(): ReactNode {
  const complaint = useComplaint();
  const { id: complaintId, category, description, priority } = complaint;
  const { submit, correct } = useSession();
  const refused = useRefusedEntry();
  const mayWork = useMay();
  const manages = useMay(mayManage);

  async function saveEdits(edits: Values): Promise<Refusal | undefined> {
    if (refused) return correct(refused, { ...refused.input, ...edits });
    const hasEdits = Object.keys(edits).length > 0;
    return hasEdits ? submit('editComplaint', { complaintId, ...edits }) : undefined;
  }

  const form = useDraftedForm({
    refusal: refused?.refusal,
    draft: refused?.id ?? `edit/${complaintId}`,
    defaults: {
      category,
      description,
      priority,
      nextAction: complaint.nextAction ?? '',
      ...refused?.input,
    },
    async send(_values, { priority: newPriority, ...edits }) {
      const refusal = await saveEdits(edits);
      if (refusal ?? !newPriority) return refusal;
      return submit('changePriority', { complaintId, priority: newPriority });
    },
    onSaved: useGoBack(),
  });

  return (
    <FormScreen form={form} title="Edit complaint" subtitle={captionOf(complaint)}>
      <Fields>
        {mayWork && <ProblemFields />}
        {mayWork && <TextField name="nextAction" label="Next step" hint="Optional" />}
        {manages && <PriorityField />}
      </Fields>
    </FormScreen>
  );
}

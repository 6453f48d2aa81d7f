import { mayManage } from '@fsc/domain/access/permissions';
import type { ReactNode } from 'react';
import { captionOf, useComplaint, useMay } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';
import { PriorityField, ProblemFields } from './problem-fields';

export function EditComplaintScreen(): ReactNode {
  const complaint = useComplaint();
  const { id: complaintId, category, description, priority } = complaint;
  const { submit } = useSession();
  const mayWork = useMay();
  const manages = useMay(mayManage);

  const form = useDraftedForm({
    draft: `edit/${complaintId}`,
    defaults: { category, description, priority, nextAction: complaint.nextAction ?? '' },
    async send(_values, { priority: newPriority, ...edits }) {
      const hasEdits = Object.keys(edits).length > 0;
      const refusal = hasEdits
        ? await submit('editComplaint', { complaintId, ...edits })
        : undefined;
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

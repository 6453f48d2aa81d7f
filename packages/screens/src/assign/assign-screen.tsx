import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { ChoiceField, Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useAssignees } from './use-assignees';

export function AssignScreen(): ReactNode {
  const complaint = useComplaint();
  const assignees = useAssignees(complaint.regionId);
  const form = useCommandForm('assignComplaint', {
    defaults: { assigneeId: complaint.assigneeId },
    toInput: (values) => ({ ...values, complaintId: complaint.id }),
  });

  return (
    <FormScreen
      form={form}
      title="Assign"
      subtitle={captionOf(complaint)}
      saveLabel="Assign complaint"
    >
      <Fields>
        <ChoiceField name="assigneeId" label="Assignee" options={assignees} />
      </Fields>
    </FormScreen>
  );
}

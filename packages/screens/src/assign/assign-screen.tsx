import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { AssigneeField } from './assignee-field';

export function AssignScreen(): ReactNode {
  const complaint = useComplaint();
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
        <AssigneeField regionId={complaint.regionId} />
      </Fields>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';

export function ReopenScreen(): ReactNode {
  const complaint = useComplaint();
  const form = useCommandForm('changeStatus', {
    defaults: { note: '', reopenCount: complaint.reopenCount },
    toInput: (values) => ({
      ...values,
      complaintId: complaint.id,
      from: 'Resolved',
      to: 'InProgress',
    }),
  });

  return (
    <FormScreen
      form={form}
      title="Reopen"
      subtitle={captionOf(complaint)}
      saveLabel="Reopen complaint"
    >
      <Fields>
        <TextField
          name="note"
          label="What still needs doing"
          hint="This joins the work log. The job will need a new resolution and a new sign-off."
          multiline
        />
      </Fields>
    </FormScreen>
  );
}

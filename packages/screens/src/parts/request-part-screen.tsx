import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, PickerField, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useNewId } from '../forms/use-new-id';
import { usePartOptions } from './catalogue';

export function RequestPartScreen(): ReactNode {
  const complaint = useComplaint();
  const id = useNewId();
  const parts = usePartOptions();
  const form = useCommandForm('requestPart', {
    defaults: { qty: '1', reason: '' },
    toInput: (values) => ({ ...values, id, complaintId: complaint.id }),
  });
  const hint =
    parts.length === 0 ? 'The catalogue is empty. Ask your admin to fill it.' : undefined;

  return (
    <FormScreen
      form={form}
      title="Request a part"
      subtitle={captionOf(complaint)}
      saveLabel="Send request"
    >
      <Fields>
        <PickerField name="partId" label="Part" hint={hint} options={parts} />
        <TextField name="qty" label="Quantity" inputMode="numeric" selectTextOnFocus />
        <TextField name="reason" label="Reason" multiline />
      </Fields>
    </FormScreen>
  );
}

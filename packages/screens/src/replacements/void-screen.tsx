import type { ReactNode } from 'react';
import { TextField } from '../forms/fields';
import { RecordForm } from '../parts/record-form';

export function VoidReplacementScreen(): ReactNode {
  return (
    <RecordForm
      title="Void replacement"
      saveLabel="Void this replacement"
      command="voidReplacement"
    >
      <TextField
        name="reason"
        label="Reason"
        hint="The unit gets its old serial back. The replacement stays on record as voided."
        multiline
      />
    </RecordForm>
  );
}

import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { TextField } from '../forms/fields';
import { SerialField } from '../serials/serial-field';
import { RecordForm, useRecordIn } from './record-form';

export function ApprovePartScreen(): ReactNode {
  return (
    <RecordForm
      title="Approve part"
      saveLabel="Approve request"
      command="decidePart"
      defaults={{ status: 'approved' }}
    >
      <SerialField
        name="assignedSerial"
        label="Stock serial"
        hint="Optional. You can add it later."
      />
      <TextField name="note" label="Note" hint="Optional, such as where to collect it" />
    </RecordForm>
  );
}

export function RejectPartScreen(): ReactNode {
  return (
    <RecordForm
      title="Reject part"
      saveLabel="Reject request"
      command="decidePart"
      defaults={{ status: 'rejected' }}
    >
      <TextField name="note" label="Note" hint="Optional. Say what to do instead." multiline />
    </RecordForm>
  );
}

export function StockSerialScreen(): ReactNode {
  const assignedSerial = useRecordIn(useComplaint().partRequests)?.assignedSerial ?? '';
  return (
    <RecordForm
      title="Assign stock"
      saveLabel="Save serial"
      command="assignStockSerial"
      defaults={{ assignedSerial }}
    >
      <SerialField
        name="assignedSerial"
        label="Stock serial"
        hint="Leave it blank to free the serial."
      />
    </RecordForm>
  );
}

export function CancelRequestScreen(): ReactNode {
  return (
    <RecordForm title="Cancel request" saveLabel="Cancel this request" command="cancelPartRequest">
      <TextField name="reason" label="Reason" hint="It joins the audit timeline." multiline />
    </RecordForm>
  );
}

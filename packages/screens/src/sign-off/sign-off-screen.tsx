import { workSummary } from '@fsc/domain/sign-off/summary';
import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import { useNewId } from '../forms/use-new-id';
import { Group } from '../kit/group';
import { usePartName } from '../parts/catalogue';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';
import { SignatureField } from './signature-field';
import { Summary } from './summary';
import { useSignaturePad } from './use-signature-pad';

export function SignOffScreen(): ReactNode {
  const complaint = useComplaint();
  const { id: complaintId, reopenCount } = complaint;
  const { submit } = useSession();
  const id = useNewId();
  const summary = workSummary(complaint, usePartName());
  const pad = useSignaturePad(summary);

  const form = useDraftedForm({
    draft: `sign-off/${complaintId}/${reopenCount}`,
    defaults: { customerName: complaint.customer.name, remark: '', drawing: null },
    async send({ customerName, remark, drawing }) {
      const signaturePng = await pad.capture(drawing);
      if (typeof signaturePng !== 'string') return signaturePng;
      return submit('recordSignOff', {
        id,
        complaintId,
        customerName,
        remark,
        signaturePng,
        summary,
        reopenCount,
      });
    },
    onSaved: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      title="Customer sign-off"
      subtitle={captionOf(complaint)}
      saveLabel="Save signature"
      scroll={pad.scroll}
    >
      <Group title="Work summary">
        <Summary text={summary} />
      </Group>
      <Fields>
        <SignatureField pad={pad} />
        <TextField name="customerName" label="Signed by" autoCapitalize="words" />
        <TextField name="remark" label="Remark" hint="Optional" />
      </Fields>
    </FormScreen>
  );
}

import { commands } from '@fsc/domain/commands/registry';
import { validate } from '@fsc/domain/input/validate';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import { callsToFinishUnsigned, mayFinishUnsigned } from '@fsc/domain/sign-off/finish-unsigned';
import { NOT_SIGNED_BY_CUSTOMER } from '@fsc/domain/sign-off/sign-off';
import { currentResolution } from '@fsc/domain/work-logs/work-log';
import { workSummary } from '@fsc/domain/sign-off/summary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import type { Values } from '../forms/use-form';
import { useNewId } from '../forms/use-new-id';
import { Banner } from '../kit/banner';
import { Group } from '../kit/group';
import { usePartName } from '../parts/catalogue';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { useGoBack } from '../shell/use-go-back';
import { SignatureField } from './signature-field';
import { Summary } from './summary';
import { useSignaturePad } from './use-signature-pad';

/** For a duplicate, a fix by phone, or a customer who will not sign. */
export function FinishUnsignedScreen(): ReactNode {
  const complaint = useComplaint();
  const user = useUser();
  const { submit } = useSession();
  const ids = { logId: useNewId(), signOffId: useNewId() };
  const partName = usePartName();
  const needsResolution = !currentResolution(complaint);

  function summaryWith(text: string): string {
    return workSummary(complaint, partName, needsResolution ? text.trim() : undefined);
  }

  async function send({ text, unsignedReason, drawing }: Values): Promise<Refusal | undefined> {
    if (!mayFinishUnsigned(user, complaint)) return refuse('invalid-transition');
    const signaturePng = await pad.capture(drawing);
    if (typeof signaturePng !== 'string') return signaturePng;

    const finish = { ...ids, text, unsignedReason, signaturePng, summary: summaryWith(text) };
    const calls = callsToFinishUnsigned(complaint, user, finish);
    // All are checked before the first is saved, so a blank field leaves the job as it was.
    let refusal = calls
      .map(({ name, input }) => validate(commands[name].input, input).refusal)
      .find(Boolean);
    for (const { name, input } of calls) refusal ??= await submit(name, input);
    return refusal;
  }

  const form = useDraftedForm({
    draft: `finish-unsigned/${complaint.id}/${complaint.reopenCount}`,
    defaults: { text: '', unsignedReason: '', drawing: null },
    send,
    onSaved: useGoBack(),
  });
  const text: string = useWatch({ control: form.control, name: 'text' });
  const pad = useSignaturePad(summaryWith(text));

  return (
    <FormScreen
      form={form}
      title={NOT_SIGNED_BY_CUSTOMER}
      subtitle={captionOf(complaint)}
      saveLabel="Sign and resolve"
      scroll={pad.scroll}
    >
      <Banner text={`You sign as ${user.name}. The record will say that the customer did not.`} />
      <Fields>
        {needsResolution && (
          <TextField
            name="text"
            label="Resolution"
            hint="What was done, or why nothing was needed"
          />
        )}
        <TextField name="unsignedReason" label="Reason" hint="Why the customer is not signing" />
        <SignatureField pad={pad} />
      </Fields>
      <Group title="Work summary">
        <Summary text={pad.summary} />
      </Group>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../shell/screen';
import { SaveButton } from './save-button';
import { FormContext } from './use-field';
import type { Form } from './use-form';

interface Props extends ScreenProps {
  form: Form;
  saveLabel?: string;
}

export function FormScreen({ form, saveLabel = 'Save', ...screen }: Props): ReactNode {
  return (
    <FormContext value={form}>
      <Screen {...screen} footer={<SaveButton label={saveLabel} />} />
    </FormContext>
  );
}

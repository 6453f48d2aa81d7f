import FileClock from 'lucide-react-native/icons/file-clock';
import { Fragment, type ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Screen, type ScreenProps } from '../shell/screen';
import { SaveButton } from './save-button';
import { FormContext } from './use-field';
import type { Form } from './use-form';

interface Props extends ScreenProps {
  form: Form;
  saveLabel?: string;
}

export function FormScreen({ form, saveLabel = 'Save', children, ...screen }: Props): ReactNode {
  const { discardDraft } = form;
  return (
    <FormContext value={form}>
      <Screen {...screen} footer={<SaveButton label={saveLabel} />}>
        {discardDraft && (
          <Banner tone="neutral" icon={FileClock} text="Unsaved draft restored">
            <Button label="Discard" look="plain" tone="danger" onPress={discardDraft} />
          </Banner>
        )}
        {/* A field falls back on the value that it opened with, so each starts afresh. */}
        <Fragment key={discardDraft ? 'restored' : 'fresh'}>{children}</Fragment>
      </Screen>
    </FormContext>
  );
}

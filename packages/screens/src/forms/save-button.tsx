import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Text } from '../kit/text';
import { useEnclosingForm } from './use-field';

/** The enclosing form's main button, under the reason that its last save failed. */
export function SaveButton({ label }: { label: string }): ReactNode {
  const { control, problem, save } = useEnclosingForm();
  const hasWrongFields = Object.keys(useFormState({ control }).errors).length > 0;
  return (
    <>
      {problem ? <Banner tone="danger" text={problem} /> : null}
      {hasWrongFields && (
        <Text kind="label" colour="danger" centred>
          Check the fields marked above
        </Text>
      )}
      <Button label={label} look="main" onPress={save} />
    </>
  );
}

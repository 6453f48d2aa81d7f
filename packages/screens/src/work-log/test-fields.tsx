import type { ReactNode } from 'react';
import { ChoiceField, TextField } from '../forms/fields';

const verdicts = [
  { value: true, label: 'Pass' },
  { value: false, label: 'Fail' },
];

export function TestFields(): ReactNode {
  return (
    <>
      <TextField name="testName" label="Test name" />
      <TextField name="value" label="Measured value" keyboardType="numeric" />
      <TextField name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
      <ChoiceField name="pass" label="Result" options={verdicts} />
    </>
  );
}

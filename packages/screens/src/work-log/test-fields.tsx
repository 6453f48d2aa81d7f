import type { TestPreset } from '@fsc/domain/catalogues/records';
import { USUAL_TOLERANCE_PERCENT } from '@fsc/domain/work-logs/limit';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../forms/fields';
import { NumberField } from '../forms/number-field';
import { useEnclosingForm, useField } from '../forms/use-field';
import type { Values } from '../forms/use-form';
import { Choice } from '../kit/choice';
import { Labelled } from '../kit/labelled';
import { useCatalogue } from '../session/state';
import { proposalFor } from './proposal';

const FREE_FORM = 'other';

const verdicts = [
  { value: true, label: 'Pass' },
  { value: false, label: 'Fail' },
];

/** The test fields as a preset fills them, or blank for a free-form test. */
export function testValuesFrom(preset?: TestPreset): Values {
  return {
    presetId: preset?.id ?? FREE_FORM,
    testName: preset?.name ?? '',
    unit: preset?.unit ?? '',
    testLimit: {
      min: preset?.min ?? null,
      max: preset?.max ?? null,
      expected: '',
      tolerancePercent: preset?.tolerancePercent ?? USUAL_TOLERANCE_PERCENT,
    },
    pass: null,
  };
}

function PresetChoice(): ReactNode {
  const presets = useCatalogue('testPresets');
  const { setValue, clearErrors } = useEnclosingForm();
  const { value } = useField<string>('presetId');
  const options = sortBy([...presets.values()], ['name'])
    .filter(({ archived }) => !archived)
    .map(({ id, name }) => ({ value: id, label: name }))
    .concat({ value: FREE_FORM, label: 'Other' });

  function choose(presetId: string): void {
    const filled = Object.entries(testValuesFrom(presets.get(presetId)));
    for (const [name, content] of filled) setValue(name, content);
    clearErrors();
  }

  return (
    <Labelled label="Test">
      <Choice label="Test" options={options} value={value} onChange={choose} />
    </Labelled>
  );
}

/** Follows the proposal until the technician chooses, and keeps their choice from then on. */
function ResultChoice({ values }: { values: Values }): ReactNode {
  const { value, error, onChange } = useField<boolean>('pass');
  const { pass, explanation } = proposalFor(values);
  return (
    <Labelled label="Result" hint={explanation} error={pass === undefined ? error : undefined}>
      <Choice label="Result" options={verdicts} value={value ?? pass} onChange={onChange} />
    </Labelled>
  );
}

export function TestFields(): ReactNode {
  const values = useWatch({ control: useEnclosingForm().control });
  const isFreeForm = values.presetId === FREE_FORM;
  const inUnit = !isFreeForm && values.unit ? ` (${values.unit})` : '';

  return (
    <>
      <PresetChoice />
      {isFreeForm && <TextField name="testName" label="Test name" />}
      <NumberField name="value" label={`Measured value${inUnit}`} />
      {isFreeForm && (
        <TextField name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
      )}
      <NumberField name="testLimit.expected" label={`Expected value${inUnit}`} hint="Optional" />
      {(values.testLimit?.expected ?? '') !== '' && (
        <TextField name="testLimit.tolerancePercent" label="Tolerance (%)" inputMode="decimal" />
      )}
      <ResultChoice values={values} />
    </>
  );
}

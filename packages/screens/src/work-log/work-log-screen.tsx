import { workLogLabels } from '@fsc/domain/work-logs/work-log';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { captionOf, useComplaint } from '../complaint/context';
import { ChoiceField, Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useNewId } from '../forms/use-new-id';
import { optionsFrom } from '../kit/choice';
import { proposalFor } from './proposal';
import { TestFields, testValuesFrom } from './test-fields';

export function WorkLogScreen(): ReactNode {
  const complaint = useComplaint();
  const id = useNewId();
  const { type = 'note' } = useLocalSearchParams<{ type?: string }>();
  const form = useCommandForm('addWorkLog', {
    defaults: { ...testValuesFrom(), type, text: '', reopenCount: complaint.reopenCount },
    toInput: ({ presetId: _onlyOnTheForm, ...values }) => ({
      ...values,
      pass: values.pass ?? proposalFor(values).pass,
      id,
      complaintId: complaint.id,
    }),
  });
  const isTest = useWatch({ control: form.control, name: 'type' }) === 'test';

  return (
    <FormScreen
      form={form}
      title="Work log entry"
      subtitle={captionOf(complaint)}
      saveLabel="Save entry"
    >
      <Fields>
        <ChoiceField name="type" label="Type" options={optionsFrom(workLogLabels)} />
        {isTest && <TestFields />}
        <TextField name="text" label="Details" hint={isTest ? 'Optional' : undefined} multiline />
      </Fields>
    </FormScreen>
  );
}

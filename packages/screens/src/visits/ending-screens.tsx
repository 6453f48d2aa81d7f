import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useField } from '../forms/use-field';
import { Choice } from '../kit/choice';
import { Group } from '../kit/group';
import { VisitEntry } from './visit-entry';

/** The two ways in which a visit ends. Each takes a few words, picked or typed. */
const endings = {
  checkOut: {
    title: 'Check out',
    field: 'outcome',
    label: 'Outcome',
    phrases: ['Fault fixed', 'Waiting for parts', 'Needs another visit', 'No access to the site'],
  },
  cancelVisit: {
    title: 'Cancel visit',
    field: 'reason',
    label: 'Reason',
    phrases: ['Customer is away', 'Fixed by phone', 'Bad weather', 'Planned by mistake'],
  },
};

interface Props {
  command: keyof typeof endings;
}

function Words({ command }: Props): ReactNode {
  const { field, label, phrases } = endings[command];
  const { value, onChange } = useField<string>(field);
  const options = phrases.map((phrase) => ({ value: phrase, label: phrase }));
  const isOwnWords = Boolean(value?.trim()) && !phrases.includes(value ?? '');
  return (
    <Fields>
      <TextField name={field} label={label} multiline />
      {!isOwnWords && (
        <Choice label="Common answers" options={options} value={value} onChange={onChange} />
      )}
    </Fields>
  );
}

function EndingScreen({ command }: Props): ReactNode {
  const { title, field } = endings[command];
  const complaint = useComplaint();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visit = complaint.visits.find(({ id }) => id === visitId);
  const form = useCommandForm(command, {
    defaults: { [field]: '' },
    toInput: (values) => ({ ...values, id: visitId, complaintId: complaint.id }),
  });

  return (
    <FormScreen form={form} title={title} subtitle={captionOf(complaint)} saveLabel={title}>
      {visit && (
        <Group>
          <VisitEntry visit={visit} />
        </Group>
      )}
      <Words command={command} />
    </FormScreen>
  );
}

export function CheckOutScreen(): ReactNode {
  return <EndingScreen command="checkOut" />;
}

export function CancelVisitScreen(): ReactNode {
  return <EndingScreen command="cancelVisit" />;
}

import { dashboardQuery } from '@fsc/domain/dashboard/dashboard';
import type { Period } from '@fsc/domain/dashboard/period';
import { validate } from '@fsc/domain/input/validate';
import type { ReactNode } from 'react';
import { DateField } from '../forms/fields';
import { SaveButton } from '../forms/save-button';
import { FormContext } from '../forms/use-field';
import { useForm } from '../forms/use-form';
import { Sheet } from '../kit/sheet';
import { periodLabels } from './periods';

interface Props {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function DatesSheet({ period, onChoose, onClose }: Props): ReactNode {
  const form = useForm({
    defaults: period,
    send: async (values) => validate(dashboardQuery, values).refusal,
    onSaved({ from, to }) {
      onChoose({ from, to });
      onClose();
    },
  });
  return (
    <Sheet title={periodLabels.dates} onClose={onClose}>
      <FormContext value={form}>
        <DateField name="from" label="From" />
        <DateField name="to" label="To" />
        <SaveButton label="Show these dates" />
      </FormContext>
    </Sheet>
  );
}

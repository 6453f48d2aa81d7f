import { categoryLabels, priorities } from '@fsc/domain/complaints/complaint';
import type { ReactNode } from 'react';
import { ChoiceField, TextField } from '../forms/fields';
import { optionsFrom } from '../kit/choice';
import { useCatalogue } from '../session/state';

export function ProblemFields(): ReactNode {
  return (
    <>
      <ChoiceField name="category" label="Category" options={optionsFrom(categoryLabels)} />
      <TextField name="description" label="Description" multiline />
    </>
  );
}

export function PriorityField(): ReactNode {
  const rules = [...useCatalogue('slaRules').values()];
  const options = priorities.map((priority) => {
    const rule = rules.find((each) => each.priority === priority);
    return { value: priority, label: priority, detail: rule && `${rule.resolveHours} h` };
  });
  return <ChoiceField name="priority" label="Priority" options={options} />;
}

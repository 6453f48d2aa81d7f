import { mayManage } from '@fsc/domain/access/permissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAssignees } from '../assign/use-assignees';
import { Fields, PickerField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useEnclosingForm } from '../forms/use-field';
import { useNewId } from '../forms/use-new-id';
import { useUser } from '../session/state';
import { PriorityField, ProblemFields } from './problem-fields';
import { SiteSection } from './site-section';

function AssigneeField(): ReactNode {
  const user = useUser();
  const { control } = useEnclosingForm();
  const regionId: string = useWatch({ control, name: 'customer.regionId' }) ?? user.regionId ?? '';
  const options = [{ value: '', label: 'Nobody yet' }, ...useAssignees(regionId)];
  return (
    mayManage(user, { regionId }) && (
      <PickerField name="assigneeId" label="Assignee" options={options} />
    )
  );
}

export function NewComplaintScreen(): ReactNode {
  const id = useNewId();
  const form = useCommandForm('createComplaint', {
    defaults: { serialNo: '', description: '', priority: 'P2', assigneeId: '' },
    toInput: ({ picked: _shownOnly, ...values }) => ({ ...values, id }),
    onSaved: () => router.replace(`/complaints/${id}`),
  });

  return (
    <FormScreen form={form} title="New complaint" saveLabel="Save complaint">
      <SiteSection />
      <Fields title="Problem">
        <ProblemFields />
        <PriorityField />
        <AssigneeField />
      </Fields>
    </FormScreen>
  );
}

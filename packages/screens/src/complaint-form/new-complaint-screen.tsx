import { mayManage } from '@fsc/domain/access/permissions';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { SiteMatch } from '@fsc/domain/search/sites';
import { router } from 'expo-router';
import { useStore } from 'jotai';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAssignees } from '../assign/use-assignees';
import { Fields, PickerField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useEnclosingForm } from '../forms/use-field';
import type { Values } from '../forms/use-form';
import { useNewId } from '../forms/use-new-id';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { useNavigateIfFocused } from '../shell/use-navigate-if-focused';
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

/** The records in a refused complaint that exist already, which this form cannot change. */
function pickedIn(input: Values, complaints: ComplaintDocument[]): Partial<SiteMatch> {
  const sent = complaints.filter(({ ticketNo }) => ticketNo !== null);
  return {
    customer: sent.find(({ customerId }) => customerId === input.customer?.id)?.customer,
    unit: sent.find(({ unitId }) => unitId === input.unit?.id)?.unit,
  };
}

export function NewComplaintScreen(): ReactNode {
  const id = useNewId();
  const store = useStore();
  const { view } = useSession();
  const navigateIfFocused = useNavigateIfFocused();
  const form = useCommandForm('createComplaint', {
    defaults: { serialNo: '', description: '', priority: 'P2', assigneeId: '' },
    toInput: ({ picked: _shownOnly, ...values }) => ({ ...values, id }),
    toValues: (input) => ({
      ...input,
      picked: pickedIn(input, [...store.get(view).complaints.values()]),
    }),
    onSaved: () => navigateIfFocused(() => router.replace(`/complaints/${id}`)),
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

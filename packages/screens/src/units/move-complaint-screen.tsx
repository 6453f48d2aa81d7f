import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { SiteSearch } from '../complaint-form/site-search';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useField } from '../forms/use-field';
import { Group, Row } from '../kit/group';
import { useSession } from '../session/context';

function RightUnit(): ReactNode {
  const serialNo = useField<string>('serialNo');
  const owner = useField<string>('owner');
  if (!serialNo.value) {
    return (
      <SiteSearch
        error={serialNo.error && 'Pick the unit that the complaint is about'}
        onPick={({ customer, unit }) => {
          serialNo.onChange(unit.serialNo);
          owner.onChange(customer.name);
        }}
      />
    );
  }
  return (
    <>
      <Row title={serialNo.value} detail={owner.value} />
      {serialNo.error ? <Row title={serialNo.error} colour="danger" /> : null}
      <Row
        title="Find another unit"
        icon={Search}
        colour="accent"
        onPress={() => serialNo.onChange('')}
      />
    </>
  );
}

export function MoveComplaintScreen(): ReactNode {
  const complaint = useComplaint();
  const { complaints } = useAtomValue(useSession().view);
  const form = useCommandForm('moveComplaint', {
    defaults: { serialNo: '', owner: '', reason: '' },
    toInput: ({ serialNo, reason }) => ({ serialNo, reason, complaintId: complaint.id }),
    needsServer: ({ serialNo }) =>
      Boolean(serialNo) && [...complaints.values()].every(({ unit }) => unit.serialNo !== serialNo),
  });

  return (
    <FormScreen
      form={form}
      title="Move to another unit"
      subtitle={captionOf(complaint)}
      saveLabel="Move complaint"
    >
      <Group title="Logged against">
        <Row title={complaint.unit.serialNo} detail={complaint.customer.name} />
      </Group>
      <Group title="The right unit">
        <RightUnit />
      </Group>
      <Fields>
        <TextField name="reason" label="Reason" hint="This goes in the audit timeline" />
      </Fields>
    </FormScreen>
  );
}

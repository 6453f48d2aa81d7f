import type { CommandName } from '@fsc/domain/commands/registry';
import type { PartRequest } from '@fsc/domain/parts/part-request';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import type { Values } from '../forms/use-form';
import { Group, Row } from '../kit/group';
import { serialsOf } from '../replacements/replacement-entry';
import { useRequestTitle } from './catalogue';

/** The row that the address names. */
export function useRecordIn<Record extends { id: string }>(rows: Record[]): Record | undefined {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return rows.find(({ id }) => id === recordId);
}

function RequestRow({ request }: { request: PartRequest }): ReactNode {
  return <Row title={useRequestTitle(request)} detail={request.reason} />;
}

interface Props {
  title: string;
  saveLabel: string;
  command: CommandName;
  defaults?: Values;
  children: ReactNode;
}

/** A short form that acts on the part request or replacement in its address. */
export function RecordForm({ command, defaults = {}, children, ...words }: Props): ReactNode {
  const complaint = useComplaint();
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const request = useRecordIn(complaint.partRequests);
  const swap = useRecordIn(complaint.replacements);
  const form = useCommandForm(command, {
    defaults,
    toInput: (values) => ({ ...values, id: recordId, complaintId: complaint.id }),
  });

  return (
    <FormScreen {...words} form={form} subtitle={captionOf(complaint)}>
      <Group>
        {request && <RequestRow request={request} />}
        {swap && <Row title={serialsOf(swap)} />}
      </Group>
      <Fields>{children}</Fields>
    </FormScreen>
  );
}

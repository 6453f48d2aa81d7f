import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { isUnderWarranty } from '@fsc/domain/units/warranty';
import { compact, without, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import { useNewId } from '../forms/use-new-id';
import { Cell, Group } from '../kit/group';
import { SerialField } from '../serials/serial-field';
import { useTimes } from '../time/use-times';
import { attachedPhotoIds, PhotoField } from './photo-field';
import { WarrantyVerdict } from './warranty-verdict';

/** A refused swap still shows on its complaint. Its correction starts from how things were before. */
function withoutSwap(complaint: ComplaintFile, swapId: string | undefined): ComplaintFile {
  const swap = complaint.replacements.find(({ id }) => id === swapId);
  if (!swap) return complaint;
  return {
    ...complaint,
    unit: { ...complaint.unit, serialNo: swap.oldSerial },
    replacements: without(complaint.replacements, swap),
  };
}

export function ReplacementScreen(): ReactNode {
  const complaint = useComplaint();
  const { now, timeZone } = useTimes();
  const id = useNewId();
  const form = useCommandForm('recordReplacement', {
    defaults: { oldSerial: '', newSerial: '', toggledIds: [] },
    toInput: ({ id: swapId, oldSerial, newSerial, toggledIds }) => ({
      id,
      complaintId: complaint.id,
      oldSerial,
      newSerial,
      evidenceIds: attachedPhotoIds(withoutSwap(complaint, swapId), toggledIds),
    }),
    toValues(input) {
      const defaultPhotoIds = attachedPhotoIds(withoutSwap(complaint, input.id), []);
      return { ...input, toggledIds: xor(defaultPhotoIds, input.evidenceIds) };
    },
  });
  const refusedId: string | undefined = form.getValues('id');
  const before = withoutSwap(complaint, refusedId);
  const { unit, partRequests } = before;
  const approved = partRequests.filter(({ status }) => status === 'approved');
  const stock = compact(approved.map(({ assignedSerial }) => assignedSerial)).join(', ');

  return (
    <FormScreen
      form={form}
      title="Record replacement"
      subtitle={captionOf(complaint)}
      saveLabel="Save replacement"
    >
      <Fields>
        <SerialField name="oldSerial" label="Old serial" hint={`On record: ${unit.serialNo}`} />
        <SerialField name="newSerial" label="New serial" hint={stock && `From stock: ${stock}`} />
        <PhotoField complaint={before} />
      </Fields>
      {!refusedId && (
        <Group title="Warranty for a swap today">
          <Cell>
            <WarrantyVerdict
              underWarranty={isUnderWarranty(unit, now, timeZone)}
              warrantyEnd={unit.warrantyEnd}
            />
          </Cell>
        </Group>
      )}
    </FormScreen>
  );
}

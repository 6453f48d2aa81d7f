import { isDay } from '@fsc/domain/input/fields';
import { warrantyEndOf } from '@fsc/domain/units/warranty';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useModelOptions } from '../catalogues/options';
import { DateField, PickerField } from '../forms/fields';
import { useEnclosingForm } from '../forms/use-field';
import { SerialField } from '../serials/serial-field';
import { useCatalogue } from '../session/state';
import { formatDay } from '../time/format';

/** `prefix` is where the model and dates sit in the form's values, such as `unit.`. */
export function UnitFields({ prefix = '' }: { prefix?: string }): ReactNode {
  const { control } = useEnclosingForm();
  const modelId: string = useWatch({ control, name: `${prefix}modelId` }) ?? '';
  const installDate: string = useWatch({ control, name: `${prefix}installDate` }) ?? '';
  const model = useCatalogue('models').get(modelId);
  const models = useModelOptions(modelId);

  const warrantyHint =
    model && isDay(installDate)
      ? `The model's ${model.warrantyMonths} months end on ${formatDay(warrantyEndOf(installDate, model.warrantyMonths))}`
      : "Leave it empty to use the model's warranty";

  return (
    <>
      <SerialField name="serialNo" label="Serial number" />
      <PickerField name={`${prefix}modelId`} label="Model" options={models} />
      <DateField name={`${prefix}installDate`} label="Install date" />
      <DateField name={`${prefix}warrantyEnd`} label="Warranty end" hint={warrantyHint} optional />
    </>
  );
}

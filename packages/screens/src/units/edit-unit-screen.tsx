import { isDay } from '@fsc/domain/input/fields';
import { warrantyEndOf } from '@fsc/domain/units/warranty';
import { invariant, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import type { Values } from '../forms/use-form';
import type { HistoryProps } from '../history/for-history';
import { Banner } from '../kit/banner';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useCatalogue } from '../session/state';
import { Screen } from '../shell/screen';
import { UnitFields } from './unit-fields';

const WARRANTY_FIELDS = ['modelId', 'installDate', 'warrantyEnd'];

function UnitForm({ customer, units: [unit], cached }: HistoryProps): ReactNode {
  invariant(unit, "A unit's history holds the unit");
  const models = useCatalogue('models');

  function endByFormula({ modelId, installDate }: Values): string | undefined {
    const model = models.get(modelId);
    return model && isDay(installDate)
      ? warrantyEndOf(installDate, model.warrantyMonths)
      : undefined;
  }

  const form = useCommandForm('editUnit', {
    defaults: {
      ...pick(unit, ['serialNo', 'modelId', 'installDate']),
      // An end that the formula gave opens blank, so that it follows a corrected install date.
      warrantyEnd: unit.warrantyEnd === endByFormula(unit) ? '' : unit.warrantyEnd,
    },
    toInput(values, edits) {
      const followsFormula = !values.warrantyEnd && WARRANTY_FIELDS.some((name) => name in edits);
      const warrantyEnd = followsFormula ? endByFormula(values) : edits.warrantyEnd;
      return { ...edits, warrantyEnd, unitId: unit.id };
    },
    needsServer: () => cached.length === 0,
  });

  return (
    <FormScreen
      form={form}
      title="Edit unit"
      subtitle={`${unit.serialNo} · ${customer.name}`}
      saveLabel="Save unit"
    >
      <Fields>
        <UnitFields />
      </Fields>
      <Banner
        tone="neutral"
        text="This corrects the record. To swap the unit, record a replacement on its complaint."
      />
    </FormScreen>
  );
}

/** Waits for the first sync: the form needs the model to tell a typed `warrantyEnd` from a computed one. */
export function EditUnitScreen(props: HistoryProps): ReactNode {
  const hasModels = useCatalogue('models').size > 0;
  if (hasModels) return <UnitForm {...props} />;
  return (
    <Screen title="Edit unit">
      <NotSyncedYet />
    </Screen>
  );
}

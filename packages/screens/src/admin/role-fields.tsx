import { lacksRegion, roleLabels } from '@fsc/domain/accounts/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRegionOptions } from '../catalogues/options';
import { ChoiceField, PickerField } from '../forms/fields';
import { useEnclosingForm } from '../forms/use-field';
import { optionsFrom } from '../kit/choice';

export const NO_ROLE = 'No role';

const roleOptions = [...optionsFrom(roleLabels), { value: '', label: NO_ROLE }];

export function RoleFields(): ReactNode {
  const role = useWatch({ control: useEnclosingForm().control, name: 'role' });
  const regions = useRegionOptions();
  const hint = regions.length === 0 ? 'Add a region first, under Admin.' : undefined;
  return (
    <>
      <ChoiceField name="role" label="Role" options={roleOptions} />
      {lacksRegion({ role, regionId: null }) && (
        <PickerField name="regionId" label="Region" hint={hint} options={regions} />
      )}
    </>
  );
}

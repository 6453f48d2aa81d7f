import { lacksRegion, roleLabels } from '@fsc/domain/accounts/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRegionOptions } from '../catalogues/options';
import { ChoiceField, PickerField } from '../forms/fields';
import { useEnclosingForm } from '../forms/use-field';
import { Button } from '../kit/button';
import { optionsFrom } from '../kit/choice';

export const NO_ROLE = 'No role';

const roleOptions = [...optionsFrom(roleLabels), { value: '', label: NO_ROLE }];

export function RoleFields(): ReactNode {
  const role = useWatch({ control: useEnclosingForm().control, name: 'role' });
  const regions = useRegionOptions();
  const needsRegion = lacksRegion({ role, regionId: null });
  return (
    <>
      <ChoiceField name="role" label="Role" options={roleOptions} />
      {needsRegion && <PickerField name="regionId" label="Region" options={regions} />}
      {needsRegion && regions.length === 0 && (
        <Button label="Add a region first" onPress={() => router.push('/admin/regions/new')} />
      )}
    </>
  );
}

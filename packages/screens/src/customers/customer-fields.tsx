import { isAdmin } from '@fsc/domain/access/permissions';
import type { ReactNode } from 'react';
import { useRegionOptions } from '../catalogues/options';
import { PickerField, TextField } from '../forms/fields';
import { AddressFields } from '../places/address-fields';
import { useUser } from '../session/state';

interface Props {
  /** Where the customer sits in the form's values, such as `customer.`. */
  prefix?: string;
  /** Asks an admin for the region. Everyone else works in their own. */
  withRegion?: boolean;
}

export function CustomerFields({ prefix = '', withRegion }: Props): ReactNode {
  const regions = useRegionOptions();
  const user = useUser();
  return (
    <>
      <TextField name={`${prefix}name`} label="Customer name" autoCapitalize="words" />
      <TextField name={`${prefix}phone`} label="Phone" inputMode="tel" />
      <AddressFields prefix={prefix} />
      {withRegion && isAdmin(user) && (
        <PickerField name={`${prefix}regionId`} label="Region" options={regions} />
      )}
    </>
  );
}

import { useMemo, type ReactNode } from 'react';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useCatalogue, useHasCache } from '../session/state';
import { AdminList } from './admin-list';
import type { CatalogueProps } from './for-catalogue';

export function CatalogueScreen({ section }: CatalogueProps): ReactNode {
  const catalogue = useCatalogue(section.catalogue);
  const hasCache = useHasCache();
  const rows = useMemo(
    () =>
      [...catalogue.values()].map((row) => ({
        ...section.describe(row),
        value: row.id,
        retired: 'archived' in row && row.archived ? 'Archived' : undefined,
      })),
    [catalogue, section],
  );
  return (
    <AdminList section={section} rows={rows} whileEmpty={hasCache ? undefined : <NotSyncedYet />} />
  );
}

import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Option } from '../kit/choice';
import { useCatalogue } from '../session/state';

export function useRegionOptions(): Option<string>[] {
  const regions = [...useCatalogue('regions').values()];
  return sortBy(regions, ['name']).map(({ id, name }) => ({ value: id, label: name }));
}

/** The models that can be chosen: those not archived, and the one that a record has already. */
export function useModelOptions(currentId?: string): Option<string>[] {
  const models = useCatalogue('models');
  const sorted = useMemo(() => sortBy([...models.values()], ['name']), [models]);
  return useMemo(
    () =>
      sorted
        .filter(({ id, archived }) => !archived || id === currentId)
        .map(({ id, name, manufacturer }) => ({ value: id, label: name, detail: manufacturer })),
    [sorted, currentId],
  );
}

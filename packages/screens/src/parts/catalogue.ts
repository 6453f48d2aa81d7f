import type { PartRequest } from '@fsc/domain/parts/part-request';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Option } from '../kit/choice';
import { useCatalogue } from '../session/state';

export function usePartName(): (partId: string) => string {
  const parts = useCatalogue('parts');
  return (partId) => parts.get(partId)?.name ?? 'Spare part';
}

/** "2 × DC fuse, 15 A". */
export function useRequestTitle({ qty, partId }: PartRequest): string {
  return `${qty} × ${usePartName()(partId)}`;
}

export function usePartOptions(): Option<string>[] {
  const parts = useCatalogue('parts');
  return useMemo(
    () =>
      sortBy([...parts.values()], ['name'])
        .filter(({ archived }) => !archived)
        .map(({ id, name, code }) => ({ value: id, label: name, detail: code })),
    [parts],
  );
}

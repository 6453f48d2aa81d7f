import { worksIn } from '@fsc/domain/access/permissions';
import { roleLabels } from '@fsc/domain/accounts/user';
import { sortBy } from 'es-toolkit';
import type { Option } from '../kit/choice';
import { useCatalogue } from '../session/state';

/** Those who can be given a complaint in the region. */
export function useAssignees(regionId: string): Option<string>[] {
  const people = [...useCatalogue('people').values()].filter((person) =>
    worksIn(person, { regionId }),
  );
  return sortBy(people, ['name']).map(({ id, name, role }) => ({
    value: id,
    label: name,
    detail: role && roleLabels[role],
  }));
}

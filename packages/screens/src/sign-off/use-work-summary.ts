import { workSummary } from '@fsc/domain/sign-off/summary';
import { useComplaint } from '../complaint/context';
import { useCatalogue } from '../session/state';

export function useWorkSummary(): string {
  const parts = useCatalogue('parts');
  return workSummary(useComplaint(), (id) => parts.get(id)?.name ?? 'Spare part');
}

import type { Dashboard } from '@fsc/domain/dashboard/dashboard';
import type { Period } from '@fsc/domain/dashboard/period';
import { filterParams, type ComplaintFilters } from '@fsc/domain/search/filters';
import { router } from 'expo-router';

export interface ChartProps {
  dashboard: Dashboard;
}

export function openedIn({ from, to }: Period): ComplaintFilters {
  return { createdFrom: from, createdTo: to };
}

export function resolvedIn({ from, to }: Period): ComplaintFilters {
  return { resolvedFrom: from, resolvedTo: to };
}

/** Opens the list on exactly the complaints that a figure counted. */
export function showComplaints({ regionId }: Dashboard, filters: ComplaintFilters): void {
  router.push({ pathname: '/', params: filterParams({ ...filters, regionId }) });
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: 1 });
}

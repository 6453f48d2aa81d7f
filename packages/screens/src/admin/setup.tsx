import { isAdmin } from '@fsc/domain/access/permissions';
import { counted } from '@fsc/domain/words';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { useCatalogue, useHasCache, useUser } from '../session/state';

const steps = [
  { path: 'regions', noun: 'region', why: 'Every customer and technician belongs to one' },
  { path: 'users', noun: 'field user', why: 'A supervisor and technicians for each region' },
  { path: 'models', noun: 'product model', why: 'Each unit takes its warranty from one' },
  { path: 'parts', noun: 'part', why: 'Technicians request spares from this list' },
] as const;

function useCounts(): Record<(typeof steps)[number]['path'], number> {
  const people = [...useCatalogue('people').values()];
  return {
    regions: useCatalogue('regions').size,
    users: people.filter(({ role }) => role === 'technician' || role === 'supervisor').length,
    models: useCatalogue('models').size,
    parts: useCatalogue('parts').size,
  };
}

/** True for an admin whose organisation lacks something that its first job needs. */
export function useNeedsSetup(): boolean {
  const { regions, users, models } = useCounts();
  const hasCache = useHasCache();
  return isAdmin(useUser()) && hasCache && [regions, users, models].includes(0);
}

export function SetupSteps(): ReactNode {
  const counts = useCounts();
  return (
    <Group title="Setting up" note="SLA rules, phrases and test presets start with defaults.">
      {steps.map(({ path, noun, why }) => (
        <Row
          key={path}
          title={counts[path] > 0 ? counted(counts[path], noun) : `Add your ${noun}s`}
          detail={why}
          trailing={counts[path] > 0 && <Badge label="Added" tone="success" icon={Check} />}
          onPress={() => router.push(`/admin/${path}`)}
        />
      ))}
      <Row
        title="Bring in your customers and units"
        detail="Optional. They can also be added with each complaint"
        onPress={() => router.push('/admin/import/units')}
      />
    </Group>
  );
}

/** Stands in for a screen that can hold nothing until the organisation is set up. */
export function SetUpFirst(): ReactNode {
  return (
    <EmptyState
      icon={Settings}
      title="Set up your organisation"
      text="Your first job needs a region, a product model and someone to do it."
    >
      <Button label="Open Admin" look="main" onPress={() => router.push('/admin')} />
    </EmptyState>
  );
}

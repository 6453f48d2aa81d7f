import type { ReactNode } from 'react';
import { Fact, Group } from '../kit/group';
import { useOrganisation } from '../session/state';

export function AdminMenu(): ReactNode {
  const { name, timeZone } = useOrganisation();
  return (
    <Group title="Organisation">
      <Fact label="Name" value={name} />
      <Fact label="Time zone" value={timeZone} />
    </Group>
  );
}

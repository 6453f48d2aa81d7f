import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, Row } from '../kit/group';
import { transfersSection } from '../transfers/transfers-screen';
import type { Section } from './admin-list';
import { listSections, ruleSections } from './catalogues';
import { usersSection } from './users-screen';

function Sections({ title, sections }: { title: string; sections: Section[] }): ReactNode {
  return (
    <Group title={title}>
      {sections.map((section) => (
        <Row
          key={section.path}
          title={section.title}
          detail={section.purpose}
          icon={section.icon}
          onPress={() => router.push(`/admin/${section.path}`)}
        />
      ))}
    </Group>
  );
}

export function AdminMenu(): ReactNode {
  return (
    <>
      <Sections title="Organisation" sections={[usersSection, ...ruleSections]} />
      <Sections title="Catalogues" sections={listSections} />
      <Sections title="Spreadsheets" sections={[transfersSection]} />
    </>
  );
}

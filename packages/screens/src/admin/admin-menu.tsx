import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, Row } from '../kit/group';
import { Screen } from '../shell/screen';
import { openFromList } from '../shell/split-layout';
import { transfersSection } from '../transfers/transfers-screen';
import { listSections, ruleSections } from './catalogues';
import type { Section } from './section';
import { usersSection } from './users-screen';

function Sections({ title, sections }: { title: string; sections: Section[] }): ReactNode {
  const pathname = usePathname();
  return (
    <Group title={title}>
      {sections.map((section) => (
        <Row
          key={section.path}
          title={section.title}
          detail={section.purpose}
          icon={section.icon}
          isCurrent={pathname.startsWith(`/admin/${section.path}`)}
          onPress={() => openFromList('/admin', section.path)}
        />
      ))}
    </Group>
  );
}

export function AdminMenu({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Screen title="Admin" back="phone">
      {children}
      <Sections title="Organisation" sections={[usersSection, ...ruleSections]} />
      <Sections title="Catalogues" sections={listSections} />
      <Sections title="Spreadsheets" sections={[transfersSection]} />
    </Screen>
  );
}

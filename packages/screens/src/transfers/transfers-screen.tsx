import { exportKinds, importKinds, kindLabels, type ImportKind } from '@fsc/domain/transfers/kinds';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import type { Section } from '../admin/section';
import { ConnectionNotice } from '../admin/connection-notice';
import { Group, Row } from '../kit/group';
import { Screen } from '../shell/screen';
import { ExportRows } from './export-rows';

export const transfersSection: Section = {
  path: 'import',
  title: 'Import and export',
  icon: FileSpreadsheet,
  purpose: 'Bring spreadsheets in, or take a copy out',
};

const purposes: Record<ImportKind, string> = {
  models: 'With their warranty periods',
  parts: 'The spare parts catalogue',
  users: 'Each gets a temporary password',
  units: 'With their customers',
};

export function TransfersScreen(): ReactNode {
  return (
    <Screen title={transfersSection.title} subtitle={transfersSection.purpose} back="phone">
      <ConnectionNotice />
      <Group title="Import" note="Add your regions first, then import in this order.">
        {importKinds.map((kind) => (
          <Row
            key={kind}
            title={`Import ${kindLabels[kind].toLowerCase()}`}
            detail={purposes[kind]}
            icon={Upload}
            onPress={() => router.push(`/admin/import/${kind}`)}
          />
        ))}
      </Group>
      <Group title="Export" note="To export only some complaints, filter the complaint list first.">
        <ExportRows kinds={exportKinds} />
      </Group>
    </Screen>
  );
}

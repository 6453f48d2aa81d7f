import { filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import { dayOf } from '@fsc/domain/time/calendar';
import { kindLabels, mayExport, type ExportKind } from '@fsc/domain/transfers/kinds';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { report } from '../forms/report';
import { Row } from '../kit/group';
import { useColours } from '../kit/theme';
import { useSession } from '../session/context';
import { useOrganisation, useUser } from '../session/state';
import { useDownload } from './use-download';

interface Props {
  kinds: readonly ExportKind[];
  filters?: ComplaintFilters;
}

function ExportRow({ kind, filters = {} }: Omit<Props, 'kinds'> & { kind: ExportKind }): ReactNode {
  const download = useDownload();
  const { now } = useSession();
  const { timeZone } = useOrganisation();
  const { accent } = useColours();
  const [isBusy, setBusy] = useState(false);

  async function save(): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    const name = `${kind}-${dayOf(now(), timeZone)}.csv`;
    await report(download(`/api/exports/${kind}.csv?${filterQuery(filters)}`, name));
    setBusy(false);
  }

  return (
    <Row
      title={`Export ${kindLabels[kind].toLowerCase()}`}
      icon={Download}
      colour="accent"
      trailing={isBusy && <ActivityIndicator aria-hidden color={accent} />}
      onPress={() => void save()}
    />
  );
}

/** A row for each of the kinds that the user may export. */
export function ExportRows({ kinds, filters }: Props): ReactNode {
  const user = useUser();
  return kinds
    .filter((kind) => mayExport(user, kind))
    .map((kind) => <ExportRow key={kind} kind={kind} filters={filters} />);
}

import { isSiteQuery, type SiteMatch } from '@fsc/domain/search/sites';
import { useState, type ReactNode } from 'react';
import { Cell, Row } from '../kit/group';
import { SearchBox } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { useCatalogue, useIsOnline } from '../session/state';
import { useSiteSearch } from './use-site-search';

interface Props {
  error?: string;
  onPick: (match: SiteMatch) => void;
}

const LABEL = 'Find a customer or unit';

/** A search box and its results, as rows of a group. */
export function SiteSearch({ error, onPick }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const { matches, isLoading } = useSiteSearch(query);
  const models = useCatalogue('models');
  const isOnline = useIsOnline();

  function hint(): string | undefined {
    if (!isSiteQuery(query)) return 'Type three or more characters';
    if (!isOnline) return 'Offline: searching only the jobs on this device';
    if (matches.length > 0) return undefined;
    return isLoading ? 'Searching…' : 'Nobody matches';
  }

  return (
    <>
      <Cell>
        <Labelled label={LABEL} hint={hint()} error={error}>
          <SearchBox
            label={LABEL}
            placeholder="Name, phone or serial"
            isInvalid={Boolean(error)}
            value={query}
            onChangeText={setQuery}
          />
        </Labelled>
      </Cell>
      {matches.map((match) => (
        <Row
          key={match.unit.id}
          title={match.customer.name}
          detail={`${match.unit.serialNo} · ${models.get(match.unit.modelId)?.name}\n${match.customer.phone}`}
          onPress={() => onPick(match)}
        />
      ))}
    </>
  );
}

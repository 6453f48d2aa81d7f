import type { ComplaintFilters } from '@fsc/domain/search/filters';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { SearchBox } from '../kit/input';
import { Column, Inline } from '../kit/layout';
import { space } from '../kit/theme';
import { FilterSheet } from './filter-sheet';

interface Props {
  filters: ComplaintFilters;
  onChange: (filters: ComplaintFilters) => void;
}

export function SearchBar({ filters, onChange }: Props): ReactNode {
  const [isFiltering, setFiltering] = useState(false);
  const search = (q: string): void => onChange({ ...filters, q });
  return (
    <Inline style={{ paddingBottom: space.s }}>
      <Column grow>
        <SearchBox
          label="Search complaints"
          placeholder="Name, phone, serial or ticket"
          value={filters.q ?? ''}
          onChangeText={search}
        />
      </Column>
      {filters.q ? (
        <Button label="Clear search" icon={X} iconOnly onPress={() => search('')} />
      ) : null}
      <Button label="Filters" icon={ListFilter} iconOnly onPress={() => setFiltering(true)} />
      {isFiltering && (
        <FilterSheet filters={filters} onChange={onChange} onClose={() => setFiltering(false)} />
      )}
    </Inline>
  );
}

import { importKinds } from '@fsc/domain/transfers/kinds';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import type { Option } from '../kit/choice';
import { Row } from '../kit/group';
import { SearchBox } from '../kit/input';
import { EmptyState } from '../kit/states';
import { radius, space, useColours, useIsDesk } from '../kit/theme';
import { useMatches } from '../kit/use-matches';
import { Screen } from '../shell/screen';
import { ConnectionNotice } from './connection-notice';
import type { Section } from './section';

export interface ListedRow extends Option<string> {
  /** Why the row is out of use, such as "Archived". */
  retired?: string;
}

/** Alphabetical, with the rows that are out of use last. */
function inListOrder(rows: ListedRow[]): ListedRow[] {
  const keyed = rows.map((row) => ({
    row,
    key: `${row.retired ? 1 : 0}${row.label.toLowerCase()}`,
  }));
  return sortBy(keyed, ['key']).map(({ row }) => row);
}

function Rows({ path, rows }: { path: string; rows: readonly ListedRow[] }): ReactNode {
  const backgroundColor = useColours().surface;
  return (
    <FlatList
      data={rows}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={15}
      windowSize={5}
      contentContainerStyle={styles.list}
      keyExtractor={(row) => row.value}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor },
            index === 0 && styles.first,
            index === rows.length - 1 && styles.last,
          ]}
        >
          <View style={index === 0 && styles.hideLine}>
            <Row
              title={item.label}
              detail={item.detail}
              trailing={item.retired ? <Badge label={item.retired} /> : null}
              onPress={() => router.push(`/admin/${path}/${item.value}`)}
            />
          </View>
        </View>
      )}
    />
  );
}

function NoRows({ section: { path, title, icon } }: { section: Section }): ReactNode {
  const canImport = importKinds.some((kind) => kind === path);
  return (
    <EmptyState icon={icon} title={`No ${title.toLowerCase()} yet`}>
      <Button label="Add the first one" onPress={() => router.push(`/admin/${path}/new`)} />
      {canImport && (
        <Button
          label="Import a spreadsheet"
          look="plain"
          onPress={() => router.push(`/admin/import/${path}`)}
        />
      )}
    </EmptyState>
  );
}

interface Props {
  section: Section;
  rows: ListedRow[];
  /** Stands in for rows that have not arrived. */
  whileEmpty?: ReactNode;
}

/** A searchable list that draws only the rows in sight, so it stays quick with many thousands. */
export function AdminList({ section, rows, whileEmpty }: Props): ReactNode {
  const { path, title, purpose, addLabel } = section;
  const isDesk = useIsDesk();
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => inListOrder(rows), [rows]);
  const matches = useMatches(sorted, useDeferredValue(query));

  function content(): ReactNode {
    if (matches.length > 0) return <Rows path={path} rows={matches} />;
    if (rows.length > 0) {
      return <EmptyState icon={SearchX} title="Nothing matches" text="Try fewer letters." />;
    }
    return whileEmpty ?? <NoRows section={section} />;
  }

  const addButton = addLabel && (
    <Button
      label={addLabel}
      icon={Plus}
      look={isDesk ? 'filled' : 'main'}
      onPress={() => router.push(`/admin/${path}/new`)}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={purpose}
      back="phone"
      scroll="none"
      actions={isDesk && addButton}
      header={
        <>
          <ConnectionNotice />
          {addLabel && rows.length > 0 ? (
            <SearchBox
              label={`Search ${title.toLowerCase()}`}
              value={query}
              onChangeText={setQuery}
            />
          ) : null}
        </>
      }
      footer={!isDesk && addButton}
    >
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.m },
  first: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
  hideLine: { marginTop: -1 },
});

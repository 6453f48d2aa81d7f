import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Fragment, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { Option } from './choice';
import { Row } from './group';
import { Icon } from './icon';
import { SearchBox, useFieldFrame } from './input';
import { Sheet } from './sheet';
import { Tap } from './tap';
import { Text } from './text';
import { space } from './theme';
import { useMatches } from './use-matches';

interface Props {
  label: string;
  options: readonly Option<string>[];
  value: string | null | undefined;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

export const MOST_WITHOUT_SEARCH = 8;

interface ListProps extends Pick<Props, 'options'> {
  renderOption: (option: Option<string>) => ReactElement;
}

function ShortList({ options, renderOption }: ListProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.edgeToEdge}>
      {options.length === 0 && (
        <Row title="Nothing to choose yet. An admin adds these." colour="neutral" />
      )}
      {options.map((option) => (
        <Fragment key={option.value}>{renderOption(option)}</Fragment>
      ))}
    </ScrollView>
  );
}

/** Not a FlashList, which throws when quick typing removes rows that it is still measuring. */
function SearchableList({ options, renderOption }: ListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useMatches(options, useDeferredValue(query));
  return (
    <>
      <SearchBox label="Search" value={query} onChangeText={setQuery} />
      <View style={[styles.fill, styles.edgeToEdge]}>
        <FlatList
          data={matches}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={15}
          windowSize={5}
          keyExtractor={(option) => option.value}
          ListEmptyComponent={<Row title="Nothing matches" colour="neutral" />}
          renderItem={({ item }) => renderOption(item)}
        />
      </View>
    </>
  );
}

/** One of many options, chosen from a list that can be searched once it is long. */
export function Picker(props: Props): ReactNode {
  const { label, options, value, onChange, isInvalid } = props;
  const [isOpen, setOpen] = useState(false);
  const frame = useFieldFrame(isInvalid);
  const chosen = options.find((option) => option.value === value);
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  function choose(next: string): void {
    setOpen(false);
    onChange(next);
  }

  function renderOption(option: Option<string>): ReactElement {
    return (
      <Row
        title={option.label}
        detail={option.detail}
        colour="text"
        trailing={option === chosen && <Icon glyph={Check} colour="accent" />}
        onPress={() => choose(option.value)}
      />
    );
  }

  return (
    <>
      <Tap
        aria-label={`${label}: ${chosen?.label ?? 'Choose'}`}
        onPress={() => setOpen(true)}
        style={[frame, styles.field]}
      >
        <Text colour={chosen ? 'text' : 'neutral'}>{chosen?.label ?? 'Choose'}</Text>
        <Icon glyph={ChevronsUpDown} colour="neutral" size={20} />
      </Tap>
      {isOpen && (
        <Sheet title={label} tall={isLong} onClose={() => setOpen(false)}>
          {isLong ? (
            <SearchableList options={options} renderOption={renderOption} />
          ) : (
            <ShortList options={options} renderOption={renderOption} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  fill: { flex: 1 },
  edgeToEdge: { marginHorizontal: -space.l },
});

import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

function OptionList({ options, value, onChange }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useMatches(options, useDeferredValue(query));
  return (
    <>
      <SearchBox label="Search" value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={(option) => option.value}
          ListEmptyComponent={<Row title="Nothing matches" colour="neutral" />}
          renderItem={({ item }) => (
            <Row
              title={item.label}
              detail={item.detail}
              colour="text"
              trailing={item.value === value && <Icon glyph={Check} colour="accent" />}
              onPress={() => onChange(item.value)}
            />
          )}
        />
      </View>
    </>
  );
}

/** One of many options, chosen from a searchable list. */
export function Picker(props: Props): ReactNode {
  const { label, options, value, onChange, isInvalid } = props;
  const [isOpen, setOpen] = useState(false);
  const frame = useFieldFrame(isInvalid);
  const chosen = options.find((option) => option.value === value);

  function choose(next: string): void {
    setOpen(false);
    onChange(next);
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
        <Sheet title={label} tall onClose={() => setOpen(false)}>
          <OptionList {...props} onChange={choose} />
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
  },
  list: { flex: 1, marginHorizontal: -space.l },
});

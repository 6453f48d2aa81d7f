import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { space, useColours } from './theme';

export interface Tab<Key extends string> {
  key: Key;
  label: string;
  icon: Glyph;
}

interface Props<Key extends string> {
  tabs: readonly Tab<Key>[];
  selected: Key;
  onSelect: (key: Key) => void;
}

/** Every tab stays in sight: on a narrow phone or with large text, they wrap. */
export function Tabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>): ReactNode {
  const colours = useColours();
  return (
    <View role="tablist" style={[styles.list, { borderBottomColor: colours.line }]}>
      {tabs.map(({ key, label, icon }) => {
        const isSelected = key === selected;
        const colour = isSelected ? 'accent' : 'neutral';
        return (
          <Tap
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && { borderBottomColor: colours.accent }]}
          >
            <Icon glyph={icon} colour={colour} size={20} />
            <Text kind="caption" colour={colour} style={styles.label}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    marginHorizontal: -space.l,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  label: { fontSize: 12 },
});

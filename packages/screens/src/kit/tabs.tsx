import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** The width that a label needs, on average, at the usual text size. */
const LABEL_WIDTH = 54;

/** Every tab stays in sight, so large text enlarges the labels only as far as one row has room. */
export function Tabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>): ReactNode {
  const colours = useColours();
  const roomToGrow = Math.max(1, useWindowDimensions().width / (tabs.length * LABEL_WIDTH));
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
            <Text
              kind="caption"
              colour={colour}
              maxFontSizeMultiplier={roomToGrow}
              style={styles.label}
            >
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

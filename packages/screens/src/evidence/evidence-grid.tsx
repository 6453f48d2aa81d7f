import { evidenceTitle, type Evidence } from '@fsc/domain/evidence/evidence';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../kit/badge';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useTimes } from '../time/use-times';
import { Thumbnail } from './thumbnail';
import { UploadState } from './upload-state';
import { Viewer } from './viewer';

const TILE_WIDTH = 190;
/** The width that fits the longest caption word at a `fontScale` of 1. */
const MIN_TILE_WIDTH = 120;
/** A hair under the whole, so that rounding never pushes a row's last tile down. */
const ROW_PERCENT = 99.9;

interface TileProps {
  item: Evidence;
  /** Left out where the grid is not a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

function Tile({ item, isSelected, onPress }: TileProps): ReactNode {
  const { accent, line, surface } = useColours();
  const when = useTimes().moment(item.capturedAt);
  const isChoice = isSelected !== undefined;
  const isPicked = item.source === 'gallery';

  return (
    <View
      style={[styles.tile, { backgroundColor: surface, borderColor: isSelected ? accent : line }]}
    >
      <Tap
        role={isChoice ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.face}
      >
        <Column gap="none" style={styles.caption}>
          <Text kind="label">{evidenceTitle(item)}</Text>
          <Inline gap="xs" style={styles.timeRow}>
            <Detail>{when}</Detail>
            {isChoice && <Icon glyph={isSelected ? SquareCheck : Square} colour="accent" />}
          </Inline>
        </Column>
        <Thumbnail item={item} />
        {isPicked && (
          <View style={styles.corner}>
            <Badge label="From gallery" solid />
          </View>
        )}
      </Tap>
      <View style={styles.state}>
        <UploadState item={item} />
      </View>
    </View>
  );
}

function getColumnCount(gridWidth: number, fontScale: number): number {
  if (gridWidth < 2 * MIN_TILE_WIDTH * fontScale) return 1;
  return Math.max(2, Math.floor(gridWidth / TILE_WIDTH));
}

interface Props {
  items: Evidence[];
  selectedIds?: readonly string[];
  /** With this, a tap selects an item. Without it, a tap opens the viewer. */
  onToggle?: (id: string) => void;
}

export function EvidenceGrid({ items, selectedIds = [], onToggle }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(0);
  // The width is 0 before the first layout, and while another screen covers this one.
  const columnCount = gridWidth > 0 ? getColumnCount(gridWidth, fontScale) : 2;
  const [viewedId, setViewedId] = useState<string>();
  const viewed = items.find(({ id }) => id === viewedId);

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => setGridWidth(layout.width)}
    >
      {items.map((item) => (
        <View key={item.id} style={[styles.cell, { width: `${ROW_PERCENT / columnCount}%` }]}>
          <Tile
            item={item}
            isSelected={onToggle && selectedIds.includes(item.id)}
            onPress={() => (onToggle ?? setViewedId)(item.id)}
          />
        </View>
      ))}
      {viewed && <Viewer items={items} item={viewed} onShow={setViewedId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { flexGrow: 1, overflow: 'hidden', borderWidth: 1, borderRadius: radius.group },
  // The caption is read out first, and drawn under the picture.
  face: { flexDirection: 'column-reverse', outlineOffset: -3 },
  corner: { position: 'absolute', top: space.s, left: space.s },
  caption: { paddingHorizontal: space.s, paddingTop: space.s },
  timeRow: { justifyContent: 'space-between' },
  state: { padding: space.s },
});

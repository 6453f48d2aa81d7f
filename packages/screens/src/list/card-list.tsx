import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space, useIsDesk } from '../kit/theme';
import { RecycledCell } from './recycled-cell';

/** Under two cards. Each keystroke of a search redraws all that are drawn, seen or not. */
const DRAWN_BEYOND_EDGE = 250;

interface Props {
  cards: ComplaintCard[];
  /** When this changes, the list starts again from the top. */
  scrollKey: string;
  header: ReactElement;
  footer: ReactElement;
  renderCard: (card: ComplaintCard) => ReactElement;
  onEndReached: () => void;
}

/**
 * A phone recycles its cards, which keeps scrolling smooth on a slow one. Recycling also shuffles
 * the order in which Tab visits them, so a desk does without it.
 */
export function CardList(props: Props): ReactNode {
  const { cards, scrollKey, header, footer, renderCard, onEndReached } = props;
  const recycler = useRef<FlashListRef<ComplaintCard>>(null);
  const plain = useRef<FlatList<ComplaintCard>>(null);
  const shownKey = useRef(scrollKey);

  useLayoutEffect(() => {
    if (shownKey.current === scrollKey) return;
    shownKey.current = scrollKey;
    (recycler.current ?? plain.current)?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const list = {
    data: cards,
    keyExtractor: ({ id }: ComplaintCard) => id,
    renderItem: ({ item }: { item: ComplaintCard }) => renderCard(item),
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    onEndReached,
    onEndReachedThreshold: 1,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  } as const;

  if (useIsDesk()) return <FlatList {...list} ref={plain} windowSize={5} maxToRenderPerBatch={4} />;
  return (
    <FlashList
      {...list}
      ref={recycler}
      drawDistance={DRAWN_BEYOND_EDGE}
      CellRendererComponent={RecycledCell}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.m } });

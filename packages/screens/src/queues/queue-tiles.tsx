import type { ComplaintFilters } from '@fsc/domain/search/filters';
import { queueLabels, queues, type Queue } from '@fsc/domain/search/queues';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { queueLooks } from './looks';
import { useQueues } from './use-queues';

/** In points. With large text, a row holds fewer tiles so that no word is broken. */
const LONGEST_WORD = 78;

interface Props {
  chosen: Queue | undefined;
  onChange: (filters: ComplaintFilters) => void;
}

/** A tile replaces the filters, so the list always holds as many as the tile says. */
export const QueueTiles = memo(function QueueTiles({ chosen, onChange }: Props): ReactNode {
  const { counts } = useQueues();
  const { surface, accent } = useColours();
  const minWidth = LONGEST_WORD * useWindowDimensions().fontScale;
  return (
    <Inline wrap role="group" aria-label="Queues" style={styles.tiles}>
      {queues.map((queue) => {
        const count = counts[queue];
        const isChosen = queue === chosen;
        return (
          <Tap
            key={queue}
            aria-label={`${count} ${queueLabels[queue]}`}
            aria-current={isChosen}
            onPress={() => onChange(isChosen ? {} : { queue })}
            style={[
              styles.tile,
              { minWidth, backgroundColor: surface, borderColor: isChosen ? accent : surface },
            ]}
          >
            <Text kind="heading" colour={count > 0 ? queueLooks[queue].tone : 'neutral'} centred>
              {count}
            </Text>
            <Text kind="caption" colour="neutral" centred>
              {queueLabels[queue]}
            </Text>
          </Tap>
        );
      })}
    </Inline>
  );
});

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', paddingBottom: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'flex-start',
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
});

import { evidenceTitle, type Evidence } from '@fsc/domain/evidence/evidence';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../kit/button';
import { Column, Inline } from '../kit/layout';
import { Overlay } from '../kit/overlay';
import { Page } from '../kit/page';
import { Detail, Heading } from '../kit/text';
import { radius, space, useColours, useIsDesk } from '../kit/theme';
import { Particulars } from './particulars';
import { PhotoView } from './photo-view';
import { VideoView } from './video-view';

interface Props {
  items: Evidence[];
  item: Evidence;
  /** Shows another item or, with none, closes the viewer. */
  onShow: (id?: string) => void;
}

function ViewerBar({ items, item, onShow }: Props): ReactNode {
  const index = items.indexOf(item);
  const step = (by: number): void => onShow(items.at((index + by) % items.length)?.id);

  return (
    <Inline gap="xs" style={styles.bar}>
      <Button label="Close viewer" icon={X} iconOnly look="plain" onPress={() => onShow()} />
      <Column gap="none" grow>
        <Heading level={2} kind="strong">
          {evidenceTitle(item)}
        </Heading>
        <Detail>
          {index + 1} of {items.length}
        </Detail>
      </Column>
      {items.length > 1 && (
        <>
          <Button label="Previous" icon={ChevronLeft} iconOnly onPress={() => step(-1)} />
          <Button label="Next" icon={ChevronRight} iconOnly onPress={() => step(1)} />
        </>
      )}
    </Inline>
  );
}

/** One photo or video over the whole screen, with its particulars. */
export function Viewer(props: Props): ReactNode {
  const { item, onShow } = props;
  const isDesk = useIsDesk();
  const backgroundColor = useColours().neutralTint;
  const height = useWindowDimensions().height * (isDesk ? 0.86 : 0.58);

  return (
    <Overlay label={evidenceTitle(item)} onClose={() => onShow()}>
      <Page wide bar={<ViewerBar {...props} />}>
        <Column key={item.id} gap="l" style={isDesk && styles.across}>
          <View style={[styles.stage, isDesk && styles.grow, { height, backgroundColor }]}>
            {item.kind === 'photo' ? <PhotoView item={item} /> : <VideoView item={item} />}
          </View>
          <View style={isDesk && styles.side}>
            <Particulars item={item} />
          </View>
        </Column>
      </Page>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, marginLeft: -space.m },
  across: { flexDirection: 'row' },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.group,
  },
  grow: { flex: 1 },
  side: { width: 360 },
});

import { evidenceTitle, type Evidence } from '@fsc/domain/evidence/evidence';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../kit/button';
import { Loading } from '../kit/states';
import { space } from '../kit/theme';
import { NotShown } from './not-shown';
import { useOriginal } from './use-original';
import { usePicture } from './use-picture';

const ZOOM = 3;

interface EnlargedProps {
  item: Evidence;
  copy: string;
  frame: { width: number; height: number };
}

/** Opens on the middle of the photo. The copy shows until the original has loaded over it. */
function Enlarged({ item, copy, frame }: EnlargedProps): ReactNode {
  const original = useOriginal(item);
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const toMiddle = (side: number): number => (side * (ZOOM - 1)) / 2;

  function centre(): void {
    down.current?.scrollTo({ y: toMiddle(frame.height), animated: false });
    across.current?.scrollTo({ x: toMiddle(frame.width), animated: false });
  }

  return (
    <ScrollView ref={down} nestedScrollEnabled style={StyleSheet.absoluteFill}>
      <ScrollView ref={across} horizontal tabIndex={0} onContentSizeChange={centre}>
        <View style={{ width: frame.width * ZOOM, height: frame.height * ZOOM }}>
          <Picture uri={copy} label={evidenceTitle(item)} />
          {original ? <Picture uri={original} /> : null}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

function Picture({ uri, label }: { uri: string; label?: string }): ReactNode {
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoView({ item }: { item: Evidence }): ReactNode {
  const uri = usePicture(item, 'report');
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isEnlarged, setEnlarged] = useState(false);

  if (uri === undefined) return <Loading />;
  if (uri === null) return <NotShown item={item} />;
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {isEnlarged ? (
        <Enlarged item={item} copy={uri} frame={frame} />
      ) : (
        <Picture uri={uri} label={evidenceTitle(item)} />
      )}
      <View style={styles.corner}>
        <Button
          label={isEnlarged ? 'Zoom out' : 'Zoom in'}
          icon={isEnlarged ? ZoomOut : ZoomIn}
          iconOnly
          onPress={() => setEnlarged(!isEnlarged)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.m, bottom: space.m },
});

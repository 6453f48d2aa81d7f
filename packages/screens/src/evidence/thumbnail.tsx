import type { Evidence } from '@fsc/domain/evidence/evidence';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Text } from '../kit/text';
import { useColours } from '../kit/theme';
import { formatSeconds } from './measures';
import { usePicture } from './use-picture';

function PhotoFace({ item }: { item: Evidence }): ReactNode {
  const uri = usePicture(item, 'thumbnail');
  if (uri) return <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />;
  return uri === null && <Icon glyph={ImageOff} colour="neutral" size={32} />;
}

function VideoFace({ item: { durationSeconds } }: { item: Evidence }): ReactNode {
  return (
    <Inline gap="xs">
      <Icon glyph={CirclePlay} size={28} />
      {durationSeconds !== null && <Text kind="label">{formatSeconds(durationSeconds)}</Text>}
    </Inline>
  );
}

export function Thumbnail({ item }: { item: Evidence }): ReactNode {
  const backgroundColor = useColours().neutralTint;
  return (
    <Column gap="xs" style={[styles.frame, { backgroundColor }]}>
      {item.kind === 'photo' ? <PhotoFace item={item} /> : <VideoFace item={item} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});

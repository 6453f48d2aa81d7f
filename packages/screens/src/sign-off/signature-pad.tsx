import type { Stroke } from '@fsc/domain/sign-off/signature';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useFieldFrame } from '../kit/input';
import { Text } from '../kit/text';
import { paper } from '../kit/theme';

interface Props {
  /** The white sheet alone, without its frame or hint: what is saved as the image. */
  sheetRef: Ref<HostInstance>;
  strokes: Stroke[];
  isInvalid: boolean;
  onStroke: (stroke: Stroke) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Lets the page stop scrolling while a finger is down. */
  onDrawing: (isDrawing: boolean) => void;
}

/** Curves through the midpoints, so that a quick hand leaves no corners. */
function pathOf(stroke: Stroke): string {
  const curves = stroke.map(({ x, y }, index) => {
    const next = stroke[index + 1] ?? { x, y };
    const start = index === 0 ? `M${x} ${y}` : '';
    return `${start}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return curves.join('');
}

export function SignaturePad({
  sheetRef,
  strokes,
  isInvalid,
  onStroke,
  onDrawing,
  onLayout,
}: Props): ReactNode {
  const frame = useFieldFrame(isInvalid);
  const points = useRef<Stroke>([]);
  const [wet, setWet] = useState<Stroke>([]);

  function extend({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    points.current = [...points.current, { x: Math.round(locationX), y: Math.round(locationY) }];
    setWet(points.current);
  }

  function begin(event: GestureResponderEvent): boolean {
    onDrawing(true);
    extend(event);
    // True keeps Android's scroll view from taking the gesture.
    return true;
  }

  function finish(): void {
    onStroke(points.current);
    points.current = [];
    setWet([]);
    onDrawing(false);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      style={[frame, styles.pad, keepsTouches]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <View ref={sheetRef} collapsable={false} onLayout={onLayout} style={styles.sheet}>
        <Svg width="100%" height="100%">
          <Path
            d={[...strokes, wet].map(pathOf).join('')}
            fill="none"
            stroke={paper.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {strokes.length === 0 && wet.length === 0 && (
        <Text centred style={styles.hint}>
          Sign here
        </Text>
      )}
    </View>
  );
}

/** Stops a touch browser from scrolling or selecting text under the finger. */
const keepsTouches = { overflow: 'hidden', touchAction: 'none', userSelect: 'none' } as const;

const styles = StyleSheet.create({
  pad: { height: 180, maxWidth: 480, justifyContent: 'center' },
  sheet: { flex: 1, backgroundColor: paper.sheet, pointerEvents: 'none' },
  hint: { position: 'absolute', width: '100%', color: paper.hint, pointerEvents: 'none' },
});

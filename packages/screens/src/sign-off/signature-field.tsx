import { isSignature, type Stroke } from '@fsc/domain/sign-off/signature';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { View, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { useDevice } from '../device/context';
import { useEnclosingForm, useField } from '../forms/use-field';
import { Button } from '../kit/button';
import { Labelled } from '../kit/labelled';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import { SignaturePad } from './signature-pad';

interface Pad {
  sheetRef: RefObject<HostInstance | null>;
  scroll: 'auto' | 'locked';
  onDrawing: (isDrawing: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** The drawing as a base64 PNG, or why there is none. */
  capture: (strokes: Stroke[]) => Promise<string | Refusal>;
}

/** One pixel a point is legible in print, and small enough to send on one bar of signal. */
export function useSignaturePad(): Pad {
  const { captureView } = useDevice();
  const sheetRef = useRef<HostInstance>(null);
  const size = useRef({ width: 320, height: 180 });
  const [isDrawing, onDrawing] = useState(false);

  return {
    sheetRef,
    scroll: isDrawing ? 'locked' : 'auto',
    onDrawing,
    onLayout({ nativeEvent: { layout } }) {
      size.current = { width: Math.round(layout.width), height: Math.round(layout.height) };
    },
    async capture(strokes) {
      if (!isSignature(strokes) || !sheetRef.current)
        return refuse('signature-required', 'signaturePng');
      return captureView(sheetRef.current, size.current).catch(() =>
        refuse('signature-not-captured', 'signaturePng'),
      );
    },
  };
}

/** Keeps the drawing in the form as `strokes`, and shows refusals of `signaturePng`. */
export function SignatureField({ pad }: { pad: Pad }): ReactNode {
  const { sheetRef, onDrawing, onLayout } = pad;
  const { value: strokes = [], onChange } = useField<Stroke[]>('strokes');
  const { error } = useField('signaturePng');
  const { clearErrors } = useEnclosingForm();

  function add(stroke: Stroke): void {
    onChange([...strokes, stroke]);
    clearErrors('signaturePng');
  }

  return (
    <View>
      <Labelled label="Signature" error={error}>
        <SignaturePad
          sheetRef={sheetRef}
          strokes={strokes}
          isInvalid={Boolean(error)}
          onStroke={add}
          onDrawing={onDrawing}
          onLayout={onLayout}
        />
      </Labelled>
      <View style={{ alignItems: 'flex-start' }}>
        <Button label="Clear" look="plain" icon={Eraser} onPress={() => onChange([])} />
      </View>
    </View>
  );
}

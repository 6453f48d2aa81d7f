import { refuse, type Refusal } from '@fsc/domain/refusals';
import { isSignature, type Stroke } from '@fsc/domain/sign-off/signature';
import { useRef, useState, type RefObject } from 'react';
import type { HostInstance, LayoutChangeEvent } from 'react-native';
import { useDevice } from '../device/context';

/** A signature with the words that it was drawn under. It counts for no others. */
export interface Drawing {
  summary: string;
  strokes: Stroke[];
}

export interface Pad {
  summary: string;
  sheetRef: RefObject<HostInstance | null>;
  scroll: 'auto' | 'locked';
  onDrawing: (isDrawing: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** The drawing as a base64 PNG, or why there is none. */
  capture: (drawing: Drawing | undefined) => Promise<string | Refusal>;
}

export function strokesUnder(summary: string, drawing: Drawing | null | undefined): Stroke[] {
  return drawing?.summary === summary ? drawing.strokes : [];
}

/** One pixel a point is legible in print, and small enough to send on one bar of signal. */
export function useSignaturePad(summary: string): Pad {
  const { captureView } = useDevice();
  const sheetRef = useRef<HostInstance>(null);
  const size = useRef({ width: 320, height: 180 });
  const [isDrawing, onDrawing] = useState(false);

  return {
    summary,
    sheetRef,
    scroll: isDrawing ? 'locked' : 'auto',
    onDrawing,
    onLayout({ nativeEvent: { layout } }) {
      size.current = { width: Math.round(layout.width), height: Math.round(layout.height) };
    },
    async capture(drawing) {
      if (!isSignature(strokesUnder(summary, drawing)) || !sheetRef.current)
        return refuse('signature-required', 'signaturePng');
      return captureView(sheetRef.current, size.current).catch(() =>
        refuse('signature-not-captured', 'signaturePng'),
      );
    },
  };
}

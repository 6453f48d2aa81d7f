import type { Stroke } from '@fsc/domain/sign-off/signature';
import { Stack } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEnclosingForm, useField } from '../forms/use-field';
import { Button } from '../kit/button';
import { Labelled } from '../kit/labelled';
import { Inline } from '../kit/layout';
import { SignaturePad } from './signature-pad';
import { strokesUnder, type Drawing, type Pad } from './use-signature-pad';

/** An iPhone would take a stroke from left to right for a swipe back. */
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

/** Keeps the signature in the form as `drawing`, and shows refusals of `signaturePng`. */
export function SignatureField({ pad }: { pad: Pad }): ReactNode {
  const { summary, sheetRef, onDrawing, onLayout } = pad;
  const { value: drawing, onChange } = useField<Drawing | null>('drawing');
  const { error } = useField('signaturePng');
  const { clearErrors } = useEnclosingForm();
  const strokes = strokesUnder(summary, drawing);
  const isOutdated = drawing && drawing.summary !== summary;

  function add(stroke: Stroke): void {
    onChange({ summary, strokes: [...strokes, stroke] });
    clearErrors('signaturePng');
  }

  return (
    <View>
      <Stack.Screen options={WITHOUT_SWIPE_BACK} />
      <Labelled
        label="Signature"
        hint={isOutdated ? 'The work summary has changed, so it needs a new signature.' : undefined}
        error={error}
      >
        <SignaturePad
          sheetRef={sheetRef}
          strokes={strokes}
          isInvalid={Boolean(error)}
          onStroke={add}
          onDrawing={onDrawing}
          onLayout={onLayout}
        />
      </Labelled>
      <Inline>
        <Button label="Clear" look="plain" icon={Eraser} onPress={() => onChange(null)} />
      </Inline>
    </View>
  );
}

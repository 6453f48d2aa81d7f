import { readLabel, type LabelReading } from '@fsc/domain/labels/read-label';
import { whenSteady } from '@fsc/domain/labels/steady';
import { compact, uniq } from 'es-toolkit';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../device/context';
import type { ScannerProblem, ScannerProps } from '../device/scanner';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Sheet } from '../kit/sheet';
import { EmptyState } from '../kit/states';
import { Detail } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';

const problems: Record<ScannerProblem, { title: string; text: string }> = {
  denied: {
    title: 'Camera not allowed',
    text: 'Allow the camera in settings to scan, or type the serial.',
  },
  unavailable: {
    title: 'The scanner did not start',
    text: 'Close any other app that uses the camera, or type the serial.',
  },
};

function Viewfinder(props: Pick<ScannerProps, 'onRead' | 'onProblem'>): ReactNode {
  const { Scanner } = useDevice();
  const backgroundColor = useColours().neutralTint;
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <View style={[styles.viewfinder, { backgroundColor }]}>
      <Scanner {...props} torch={torch} onTorchFound={setHasTorch} />
      {hasTorch && (
        <View style={styles.torch}>
          <Button
            label={torch ? 'Torch off' : 'Torch on'}
            icon={Flashlight}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
}

interface OffersProps {
  readings: LabelReading[];
  onAccept: (serial: string) => void;
}

/** A rating plate often has several barcodes. Each is added last, so none moves under a thumb. */
function Offers({ readings, onAccept }: OffersProps): ReactNode {
  const serials = uniq(compact(readings.map(({ serial }) => serial)));
  const latest = readings.at(-1);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.offers}>
      <Detail centred aria-live="polite">
        {serials.length > 0 ? 'Check it against the label.' : 'Point the camera at the barcode.'}
      </Detail>
      {serials.map((serial) => (
        <Button key={serial} label={`Use ${serial}`} look="main" onPress={() => onAccept(serial)} />
      ))}
      {latest?.problem !== undefined && (
        <>
          <Banner text={latest.problem} />
          <Detail centred numberOfLines={2}>
            Read: {latest.text}
          </Detail>
        </>
      )}
    </ScrollView>
  );
}

interface Props extends Pick<OffersProps, 'onAccept'> {
  title: string;
  onClose: () => void;
}

/** Shows what the camera read, and hands over only the serial that is tapped. */
export function ScanSheet({ title, onAccept, onClose }: Props): ReactNode {
  const [problem, setProblem] = useState<ScannerProblem>();
  const [readings, setReadings] = useState<LabelReading[]>([]);
  const [onRead] = useState(() =>
    whenSteady((text) => setReadings((earlier) => [...earlier, readLabel(text)])),
  );

  return (
    <Sheet title={title} tall={!problem} onClose={onClose}>
      {problem ? (
        <EmptyState icon={CameraOff} {...problems[problem]}>
          <Button label="Type the serial" onPress={onClose} />
        </EmptyState>
      ) : (
        <>
          <Viewfinder onRead={onRead} onProblem={setProblem} />
          <Offers readings={readings} onAccept={onAccept} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: '56%', borderRadius: radius.group, overflow: 'hidden' },
  torch: { position: 'absolute', right: space.m, bottom: space.m },
  offers: { gap: space.s },
});

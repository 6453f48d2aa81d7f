import { readLabel, type LabelReading } from '@fsc/domain/labels/read-label';
import { whenSteady } from '@fsc/domain/labels/steady';
import { compact, uniq } from 'es-toolkit';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../device/context';
import type { CameraStatus } from '../device/media';
import type { ScannerProps } from '../device/scanner';
import { Badge } from '../kit/badge';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Sheet } from '../kit/sheet';
import { EmptyState, Loading } from '../kit/states';
import { Detail } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';

const problems: Partial<Record<CameraStatus, { title: string; text: string }>> = {
  denied: {
    title: 'Camera not allowed',
    text: 'Allow the camera in settings to scan, or type the serial.',
  },
  unavailable: {
    title: 'The scanner did not start',
    text: 'Close any other app that uses the camera, or type the serial.',
  },
};

/** The scanner stays mounted behind a problem, so it starts as soon as the camera is allowed. */
function Viewfinder({
  onRead,
  onClose,
}: Pick<ScannerProps & Props, 'onRead' | 'onClose'>): ReactNode {
  const { Scanner } = useDevice();
  const backgroundColor = useColours().ground;
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const problem = problems[status];

  return (
    <View style={[styles.viewfinder, { backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, problem && styles.hidden]}>
        <Scanner torch={torch} onTorchFound={setHasTorch} onRead={onRead} onStatus={setStatus} />
      </View>
      {status === 'starting' && <Loading label="Starting the camera" />}
      {problem && (
        <EmptyState icon={CameraOff} {...problem}>
          <Button label="Type the serial" onPress={onClose} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <View style={styles.overlay}>
          <Badge label="Point the camera at the barcode" />
          {hasTorch && (
            <Button
              label={torch ? 'Torch off' : 'Torch on'}
              icon={Flashlight}
              onPress={() => setTorch(!torch)}
            />
          )}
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
      {serials.length > 0 && (
        <Detail role="status" centred>
          Check it against the label.
        </Detail>
      )}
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
  const [readings, setReadings] = useState<LabelReading[]>([]);
  const [onRead] = useState(() =>
    whenSteady((text) => setReadings((earlier) => [...earlier, readLabel(text)])),
  );

  return (
    <Sheet title={title} tall onClose={onClose}>
      <Viewfinder onRead={onRead} onClose={onClose} />
      <Offers readings={readings} onAccept={onAccept} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    minHeight: '56%',
    justifyContent: 'center',
    borderRadius: radius.group,
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
  overlay: {
    position: 'absolute',
    bottom: space.m,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.s,
  },
  offers: { gap: space.s },
});

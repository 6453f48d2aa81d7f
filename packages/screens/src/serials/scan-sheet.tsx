import { readLabel, type LabelReading } from '@fsc/domain/labels/read-label';
import { whenSteady } from '@fsc/domain/labels/steady';
import { compact, uniq } from 'es-toolkit';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../device/context';
import type { CameraStatus } from '../device/media';
import type { ScannerProps } from '../device/scanner';
import { Badge } from '../kit/badge';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { CameraFrame } from '../kit/camera-frame';
import { Sheet } from '../kit/sheet';
import { Detail } from '../kit/text';
import { space } from '../kit/theme';

function Viewfinder({
  onRead,
  onClose,
}: Pick<ScannerProps & Props, 'onRead' | 'onClose'>): ReactNode {
  const { Scanner } = useDevice();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);

  return (
    <CameraFrame
      status={status}
      minHeight="56%"
      instead="type the serial"
      remedy={<Button label="Type the serial" onPress={onClose} />}
      camera={
        <Scanner torch={torch} onTorchFound={setHasTorch} onRead={onRead} onStatus={setStatus} />
      }
    >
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
    </CameraFrame>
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
  overlay: {
    position: 'absolute',
    bottom: space.m,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.s,
  },
  offers: { gap: space.s },
});

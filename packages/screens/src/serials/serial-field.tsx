import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TextField, type FieldProps } from '../forms/fields';
import { useField } from '../forms/use-field';
import { Button } from '../kit/button';
import { ScanSheet } from './scan-sheet';

/** A serial, typed or scanned. */
export function SerialField(props: FieldProps): ReactNode {
  const { onChange } = useField<string>(props.name);
  const [isScanning, setScanning] = useState(false);
  const title = `Scan ${props.label.toLowerCase()}`;

  function scan(): void {
    Keyboard.dismiss();
    setScanning(true);
  }

  function accept(serial: string): void {
    setScanning(false);
    onChange(serial);
  }

  return (
    <>
      <TextField
        {...props}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        beside={<Button label={title} icon={ScanBarcode} iconOnly onPress={scan} />}
      />
      {isScanning && (
        <ScanSheet title={title} onAccept={accept} onClose={() => setScanning(false)} />
      )}
    </>
  );
}

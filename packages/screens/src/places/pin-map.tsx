import type { Position } from '@fsc/domain/places/position';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '../kit/theme';
import { MapView } from './map-view';
import { frameAround } from './service-area';
import { toNearestMetre } from './use-pin-field';

interface Props {
  pin: Position | null;
  onPlace: (position: Position) => void;
}

/** A map on which a pin is placed. It follows a pin that is set any other way. */
export function PinMap({ pin, onPlace }: Props): ReactNode {
  const colour = useColours().accent;
  const pins = pin ? [{ ...pin, id: 'site', label: 'Site pin', colour }] : [];
  const [placed, setPlaced] = useState<Position>();
  const [view, setView] = useState(() => ({ pin, frame: frameAround(pins) }));

  if (!isEqual(pin, view.pin)) {
    const staysPut = !pin || isEqual(pin, placed);
    setView({ pin, frame: staysPut ? view.frame : frameAround(pins) });
  }

  function place(exact: Position): void {
    const position = toNearestMetre(exact);
    setPlaced(position);
    onPlace(position);
  }

  return (
    <MapView
      label="Map for placing the pin"
      frame={view.frame}
      pins={pins}
      onPlace={place}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });

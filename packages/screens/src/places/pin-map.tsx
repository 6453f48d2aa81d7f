import { positionOf, type Position } from '@fsc/domain/places/position';
import { compact, isEqual } from 'es-toolkit';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '../kit/theme';
import { useSession } from '../session/context';
import { MapView } from './map-view';
import { frameAround } from './service-area';
import { toNearestMetre } from './use-pin-field';

interface Props {
  pin: Position | null;
  onPlace: (position: Position) => void;
}

/** A site that has no pin yet is most likely among the user's other jobs. */
function useKnownSites(): () => Position[] {
  const store = useStore();
  const { view } = useSession();
  return () =>
    compact(Array.from(store.get(view).complaints.values(), (job) => positionOf(job.customer)));
}

/** A map on which a pin is placed. It follows a pin that is set any other way. */
export function PinMap({ pin, onPlace }: Props): ReactNode {
  const colour = useColours().accent;
  const pins = pin ? [{ ...pin, id: 'site', label: 'Site pin', colour }] : [];
  const [placed, setPlaced] = useState<Position>();
  const knownSites = useKnownSites();
  const [view, setView] = useState(() => ({ pin, frame: frameAround(pin ? pins : knownSites()) }));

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

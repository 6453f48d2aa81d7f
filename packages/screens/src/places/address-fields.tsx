import {
  pinAfterGeocoding,
  placeUnder,
  positionOfPlace,
  type Place,
} from '@fsc/domain/places/geocoder';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDevice } from '../device/context';
import { TextField } from '../forms/fields';
import { NumberField } from '../forms/number-field';
import { useField } from '../forms/use-field';
import { Button } from '../kit/button';
import { Choice } from '../kit/choice';
import { Labelled } from '../kit/labelled';
import { Inline } from '../kit/layout';
import { showToast } from '../kit/show-toast';
import { formatPosition } from './format';
import { PinMap } from './pin-map';
import { geocoder } from './service-area';
import { useLocate } from './use-locate';
import { toNearestMetre, usePinField } from './use-pin-field';

/** Longer than a check-in waits: here the position is the whole point. */
const FIX_PATIENCE_MS = 15_000;

/** An address's matches. `onRetyped` hears of each change, but not of the address it opened with. */
function useMatches(
  address: string,
  onRetyped: (before: Place[], after: Place[]) => void,
): Place[] {
  const [matches, setMatches] = useState<Place[]>();
  const onFound = useEffectEvent((searched: string, found: Place[]) => {
    if (searched !== address) return;
    if (matches) onRetyped(matches, found);
    setMatches(found);
  });

  useEffect(() => {
    void geocoder.forward(address).then((found) => onFound(address, found));
  }, [address]);
  return matches ?? [];
}

/** A customer's address and pin. `prefix` is where they sit in the form's values. */
export function AddressFields({ prefix }: { prefix: string }): ReactNode {
  const hasMap = useDevice().Map !== null;
  const locate = useLocate();
  const [isTyping, setTyping] = useState(false);
  const { pin, setPin, isUnfinished } = usePinField(prefix);
  const { value: address = '' } = useField<string>(`${prefix}address`);

  const matches = useMatches(address, (before, after) => {
    const next = pinAfterGeocoding(pin, before, after);
    if (next !== pin) setPin(next);
  });
  const town = placeUnder(pin, matches);
  const offersTowns = pin ? town && matches.length > 1 : matches.length > 0;
  if (isUnfinished && !isTyping) setTyping(true);

  async function pinMyLocation(): Promise<void> {
    const here = await locate(FIX_PATIENCE_MS);
    if (here) setPin(toNearestMetre(here));
    else showToast('error', 'No GPS. Allow location for this app, and try again in the open');
  }

  function hint(): string {
    const [state, advice] = pin
      ? [
          town ? `Near ${town.formattedAddress}` : formatPosition(pin),
          'Tap the site, or drag the pin to it',
        ]
      : ['No pin yet', 'Tap the map to drop one'];
    return hasMap ? `${state}. ${advice}.` : state;
  }

  return (
    <>
      <TextField name={`${prefix}address`} label="Address" autoCapitalize="words" />
      {offersTowns && (
        <Labelled label="Put the pin at">
          <Choice
            label="Put the pin at"
            options={matches.map((place) => ({ value: place, label: place.formattedAddress }))}
            value={town}
            onChange={(place) => setPin(positionOfPlace(place))}
          />
        </Labelled>
      )}
      <Labelled label="Location" hint={hint()}>
        <PinMap pin={pin} onPlace={setPin} />
      </Labelled>
      {isTyping && <NumberField name={`${prefix}lat`} label="Latitude" />}
      {isTyping && <NumberField name={`${prefix}lng`} label="Longitude" />}
      <Inline wrap gap="xs">
        <Button label="Use my location" icon={LocateFixed} grow onPress={pinMyLocation} />
        {!isTyping && (
          <Button label="Type coordinates" look="plain" grow onPress={() => setTyping(true)} />
        )}
        {pin && <Button label="Remove pin" look="plain" grow onPress={() => setPin(null)} />}
      </Inline>
    </>
  );
}

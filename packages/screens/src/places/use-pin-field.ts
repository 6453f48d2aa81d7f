import { latitude, longitude } from '@fsc/domain/input/fields';
import { validate } from '@fsc/domain/input/validate';
import { positionOf, type Position } from '@fsc/domain/places/position';
import { round } from 'es-toolkit';
import { useField } from '../forms/use-field';

export function toNearestMetre({ lat, lng }: Position): Position {
  return { lat: round(lat, 5), lng: round(lng, 5) };
}

interface PinField {
  /** Null while either coordinate is blank or half typed. */
  pin: Position | null;
  setPin: (pin: Position | null) => void;
  /** Something was typed that is not a position. */
  isUnfinished: boolean;
}

/** The enclosing form's `lat` and `lng`, as one value. */
export function usePinField(prefix: string): PinField {
  const lat = useField<number | string>(`${prefix}lat`);
  const lng = useField<number | string>(`${prefix}lng`);
  const pin = positionOf({
    lat: validate(latitude, lat.value).value,
    lng: validate(longitude, lng.value).value,
  });
  return {
    pin,
    setPin(next) {
      lat.onChange(next?.lat ?? '');
      lng.onChange(next?.lng ?? '');
    },
    isUnfinished: !pin && Boolean(lat.value || lng.value),
  };
}

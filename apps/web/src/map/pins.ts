import type { Position } from '@fsc/domain/places/position';
import type { MapPin } from '@fsc/screens/device/map';
import L from 'leaflet';

const TARGET_PX = 48;

interface Handlers {
  onPress?: (id: string) => void;
  onDrop?: (position: Position) => void;
}

/** A map that is dragged round the world reports longitudes past 180. */
export function positionAt(point: L.LatLng): Position {
  const { lat, lng } = point.wrap();
  return { lat, lng };
}

function iconOf({ colour, count }: MapPin): L.DivIcon {
  const shape = L.DomUtil.create('div', count ? 'map-disc' : 'map-pin');
  shape.style.backgroundColor = colour;
  shape.textContent = count?.toString() ?? '';
  return L.divIcon({
    html: shape,
    className: 'map-target',
    iconSize: [TARGET_PX, TARGET_PX],
    iconAnchor: [TARGET_PX / 2, count ? TARGET_PX / 2 : TARGET_PX],
  });
}

function addMarker(map: L.Map, pin: MapPin, { onPress, onDrop }: Handlers): L.Marker {
  const isLive = Boolean(onPress ?? onDrop);
  const marker = L.marker(pin, {
    icon: iconOf(pin),
    title: pin.label,
    interactive: isLive,
    keyboard: isLive,
    draggable: Boolean(onDrop),
    autoPan: true,
    riseOnHover: true,
  }).addTo(map);
  if (isLive) marker.getElement()?.setAttribute('aria-label', pin.label);

  return marker
    .on('click', () => onPress?.(pin.id))
    .on('keypress', ({ originalEvent: { key } }) => {
      if (key === 'Enter' || key === ' ') onPress?.(pin.id);
    })
    .on('dragend', () => onDrop?.(positionAt(marker.getLatLng())));
}

/** Gives a function that shows pins. One that has not changed keeps its focus, or its drag. */
export function pinLayer(map: L.Map, handlers: Handlers): (pins: MapPin[]) => void {
  const markers = new Map<string, L.Marker>();
  return (pins) => {
    const wanted = new Map(pins.map((pin) => [JSON.stringify(pin), pin]));
    for (const [key, marker] of markers) {
      if (wanted.has(key)) continue;
      marker.remove();
      markers.delete(key);
    }
    for (const [key, pin] of wanted) {
      if (!markers.has(key)) markers.set(key, addMarker(map, pin, handlers));
    }
  };
}

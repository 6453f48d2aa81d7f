import type { Place } from '@fsc/domain/places/geocoder';
import { fold } from '@fsc/domain/search/fold';
import L from 'leaflet';

interface Town {
  name: string;
  at: L.LatLng;
  /** How many places lie in a district of this name. The gazetteer has no better sign of size. */
  weight: number;
}

const LETTER_PX = 8;
const LABEL_HEIGHT_PX = 44;

/** District seats first, so that theirs are the names that stay as the map zooms out. */
function townsOf(places: Place[]): Town[] {
  const partsOf = (place: Place): string[] => place.formattedAddress.split(',');
  const weights = new Map<string, number>();
  for (const district of places.flatMap((place) => partsOf(place).slice(1).map(fold))) {
    weights.set(district, (weights.get(district) ?? 0) + 1);
  }

  const towns = places.map((place) => {
    const [name = ''] = partsOf(place);
    const at = L.latLng(place.latitude, place.longitude);
    return { name, at, weight: weights.get(fold(name)) ?? 0 };
  });
  return towns.toSorted((one, other) => other.weight - one.weight);
}

/** What the zoom buttons, the scale and the credit cover. */
function underControls(map: L.Map): L.Bounds[] {
  const { x, y } = map.getContainer().getBoundingClientRect();
  return Array.from(map.getContainer().querySelectorAll('.leaflet-control'), (control) => {
    const { left, top, right, bottom } = control.getBoundingClientRect();
    return L.bounds([left - x, top - y], [right - x, bottom - y]);
  });
}

/** The towns whose whole names have room. */
function townsThatFit(map: L.Map, towns: Town[]): Town[] {
  const view = L.bounds([0, 0], map.getSize());
  const taken = underControls(map);
  return towns.filter(({ name, at }) => {
    const centre = map.latLngToContainerPoint(at);
    const half = L.point((name.length + 3) * LETTER_PX, LABEL_HEIGHT_PX).divideBy(2);
    const room = L.bounds(centre.subtract(half), centre.add(half));
    if (!view.contains(room) || taken.some((other) => other.overlaps(room))) return false;
    taken.push(room);
    return true;
  });
}

function markerOf({ name, at, weight }: Town): L.Marker {
  // The name is drawn by the style sheet, as it would be in a tile, so it is not read out.
  const town = L.DomUtil.create('div', weight > 0 ? 'map-town map-seat' : 'map-town');
  town.dataset.name = name;
  town.ariaHidden = 'true';
  const icon = L.divIcon({ html: town, className: '', iconSize: [0, 0] });
  return L.marker(at, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

/** The backdrop where there are no tiles: the gazetteer's towns on squared paper. */
export function townLayer(map: L.Map, places: Place[], attribution: string): L.Layer {
  const towns = townsOf(places);
  const names = L.layerGroup();

  function redraw(): void {
    names.clearLayers();
    for (const town of townsThatFit(map, towns)) names.addLayer(markerOf(town));
  }

  return L.layerGroup([L.gridLayer({ className: 'map-grid' }), names], { attribution })
    .on('add', () => {
      map.on('moveend', redraw);
      redraw();
    })
    .on('remove', () => map.off('moveend', redraw));
}

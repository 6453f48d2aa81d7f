import type { Place } from '@fsc/domain/places/geocoder';
import { fold } from '@fsc/domain/search/fold';
import L from 'leaflet';

interface Town {
  name: string;
  at: L.LatLng;
  /** Others lie in a district of this name. The gazetteer has no better sign of size. */
  isSeat: boolean;
}

const LETTER_PX = 8;
const LABEL_HEIGHT_PX = 44;

/** District seats first, so that theirs are the names that stay as the map zooms out. */
function townsOf(places: Place[]): Town[] {
  const partsOf = (place: Place): string[] => place.formattedAddress.split(',');
  const districts = new Set(places.flatMap((place) => partsOf(place).slice(1).map(fold)));
  const towns = places.map((place) => {
    const [name = ''] = partsOf(place);
    return {
      name,
      at: L.latLng(place.latitude, place.longitude),
      isSeat: districts.has(fold(name)),
    };
  });
  return towns.toSorted((one, other) => Number(other.isSeat) - Number(one.isSeat));
}

/** The towns in view whose names have room. */
function townsThatFit(map: L.Map, towns: Town[]): Town[] {
  const view = map.getBounds().pad(0.2);
  const taken: L.Bounds[] = [];
  return towns.filter(({ name, at }) => {
    if (!view.contains(at)) return false;
    const centre = map.latLngToLayerPoint(at);
    const half = L.point((name.length + 3) * LETTER_PX, LABEL_HEIGHT_PX).divideBy(2);
    const room = L.bounds(centre.subtract(half), centre.add(half));
    if (taken.some((other) => other.overlaps(room))) return false;
    taken.push(room);
    return true;
  });
}

function markerOf({ name, at, isSeat }: Town): L.Marker {
  // The name is drawn by the style sheet, as it would be in a tile, so it is not read out.
  const town = L.DomUtil.create('div', isSeat ? 'map-town map-seat' : 'map-town');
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

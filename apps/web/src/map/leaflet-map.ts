import type { Bounds, MapLook, MapPin, MapProps } from '@fsc/screens/device/map';
import L from 'leaflet';
import { pinLayer, positionAt } from './pins';
import { townLayer } from './towns';

export type MapEvents = Required<Pick<MapProps, 'onPinPress' | 'onPlace' | 'onViewChange'>>;

export interface LeafletMap {
  setLook: (look: MapLook) => void;
  setFrame: (frame: Bounds) => void;
  setPins: (pins: MapPin[]) => void;
  close: () => void;
}

/** Around one pin, tiles show its streets. The drawing needs room for the nearest towns instead. */
const ZOOM = { least: 2, towns: 10, streets: 16, most: 18 };

const PADDING_PX = 48;
/** The left padding that keeps the westernmost pin clear of the zoom buttons. */
const ZOOM_BUTTON_PADDING_PX = 84;

function asText(words: string): string {
  return new Option(words).innerHTML;
}

/** Whatever follows a `#` in the address is the credit that the tiles' provider asks for. */
function tileLayer(tileUrl: string): L.Layer {
  const [template = '', credit = ''] = tileUrl.split('#');
  return L.tileLayer(template, { attribution: asText(credit) });
}

export function openMap(
  element: HTMLElement,
  use: 'still' | 'placing' | 'browsing',
  { onPinPress, onPlace, onViewChange }: MapEvents,
): LeafletMap {
  const isLive = use !== 'still';
  const map = L.map(element, {
    center: [0, 0],
    zoom: ZOOM.least,
    minZoom: ZOOM.least,
    maxZoom: ZOOM.most,
    zoomControl: isLive,
    keyboard: isLive,
    attributionControl: false,
    trackResize: false,
    // Leaflet ends a zoom on a timer, which throws if the screen has closed meanwhile.
    zoomAnimation: false,
    // In a form, the wheel scrolls the page.
    scrollWheelZoom: use === 'browsing',
  });
  element.classList.toggle('map-still', !isLive);
  L.control.attribution({ prefix: false }).addTo(map);
  L.control.scale({ imperial: false, position: 'topright' }).addTo(map);
  map.on('click', ({ latlng }) => onPlace(positionAt(latlng)));

  function reportView(): void {
    const view = map.getBounds();
    const [south, north] = [view.getSouth(), view.getNorth()];
    onViewChange({ south, west: view.getWest(), north, east: view.getEast() });
  }

  let backdrop: L.Layer | undefined;
  let unshownFrame: Bounds | undefined;

  /** A screen under another has no size, so its frame waits until it has one again. */
  function fit(): void {
    if (element.clientWidth === 0) return;
    map.invalidateSize();
    if (!unshownFrame) return;
    map.off('moveend', reportView).on('moveend', reportView);

    const { south, west, north, east } = unshownFrame;
    const aroundPoint = backdrop instanceof L.TileLayer ? ZOOM.streets : ZOOM.towns;
    const maxZoom = south === north && west === east ? aroundPoint : ZOOM.most;
    unshownFrame = undefined;
    map.fitBounds(L.latLngBounds([south, west], [north, east]), {
      maxZoom,
      paddingTopLeft: [use === 'browsing' ? ZOOM_BUTTON_PADDING_PX : PADDING_PX, PADDING_PX],
      paddingBottomRight: [PADDING_PX, PADDING_PX],
      animate: false,
    });
  }
  const resizing = new ResizeObserver(fit);
  resizing.observe(element);

  return {
    setLook({ tileUrl, gazetteer, colours }) {
      for (const [name, colour] of Object.entries(colours)) {
        element.style.setProperty(`--${name}`, colour);
      }
      backdrop?.remove();
      backdrop = tileUrl
        ? tileLayer(tileUrl)
        : townLayer(map, gazetteer.addresses, asText(gazetteer.credit ?? ''));
      backdrop.addTo(map);
    },
    setFrame(frame) {
      unshownFrame = frame;
      fit();
    },
    setPins: pinLayer(map, {
      onPress: use === 'browsing' ? onPinPress : undefined,
      onDrop: use === 'placing' ? onPlace : undefined,
    }),
    close() {
      resizing.disconnect();
      map.remove();
    },
  };
}

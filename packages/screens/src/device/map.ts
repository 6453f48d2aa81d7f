import type { Gazetteer } from '@fsc/domain/places/gazetteer';
import type { Position } from '@fsc/domain/places/position';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPin extends Position {
  id: string;
  label: string;
  colour: string;
  /** Drawn as a numbered disc, for several things that are too close to tell apart. */
  count?: number;
}

export interface MapProps {
  label: string;
  pins: MapPin[];
  /** What to bring into view, at first and whenever another object is given. It may be one point. */
  frame: Bounds;
  /** A picture that takes no touches, so that the page around it scrolls. */
  isStill?: boolean;
  onPinPress?: (id: string) => void;
  /** Lets the pin be dragged, or dropped with a tap. */
  onPlace?: (position: Position) => void;
  onViewChange?: (view: Bounds) => void;
}

/** What a map is drawn with, for adapters that have no streets of their own. */
export interface MapLook {
  tileUrl: string | null;
  gazetteer: Gazetteer;
  colours: Record<
    'land' | 'town' | 'line' | 'text' | 'neutral' | 'surface' | 'accent' | 'onFill',
    string
  >;
}

/** A map fills the view that it is put in. */
export interface DeviceMapProps extends MapProps, MapLook {
  /** Called by an adapter that downloads its code on demand, if the download fails. */
  onLoadError: () => void;
}

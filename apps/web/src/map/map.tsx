import type { DeviceMapProps } from '@fsc/screens/device/map';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { LeafletMap, MapEvents } from './leaflet-map';
import './map.css';

export function DeviceMap(props: DeviceMapProps): ReactNode {
  const { label, pins, frame, isStill, tileUrl, gazetteer, colours } = props;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const use = isStill ? 'still' : props.onPlace && 'placing';

  const onLoadError = useEffectEvent(() => props.onLoadError());
  const onPinPress = useEffectEvent<MapEvents['onPinPress']>((id) => props.onPinPress?.(id));
  const onPlace = useEffectEvent<MapEvents['onPlace']>((position) => props.onPlace?.(position));
  const onViewChange = useEffectEvent<MapEvents['onViewChange']>((view) =>
    props.onViewChange?.(view),
  );

  useEffect(() => {
    const closing = new AbortController();
    import('./leaflet-map').then(
      ({ openMap }) => {
        if (closing.signal.aborted || !element.current) return;
        const opened = openMap(element.current, use ?? 'browsing', {
          onPinPress: (id) => onPinPress(id),
          onPlace: (position) => onPlace(position),
          onViewChange: (view) => onViewChange(view),
        });
        closing.signal.addEventListener('abort', opened.close);
        setMap(opened);
      },
      () => onLoadError(),
    );
    return () => closing.abort();
  }, [use]);

  useEffect(
    () => map?.setLook({ tileUrl, gazetteer, colours }),
    [map, tileUrl, gazetteer, colours],
  );
  useEffect(() => map?.setFrame(frame), [map, frame]);
  useEffect(() => map?.setPins(pins), [map, pins]);

  return <div ref={element} role={isStill ? 'img' : 'group'} aria-label={label} className="map" />;
}

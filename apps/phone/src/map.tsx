import type { DeviceMapProps, MapPin } from '@fsc/screens/device/map';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { boundsOf, regionAround } from './map-region';

function Disc({ pin, ink }: { pin: MapPin; ink: string }): ReactNode {
  return (
    <View style={[styles.disc, { backgroundColor: pin.colour, borderColor: ink }]}>
      <Text allowFontScaling={false} style={[styles.count, { color: ink }]}>
        {pin.count}
      </Text>
    </View>
  );
}

function NativeMap(props: DeviceMapProps): ReactNode {
  const { label, pins, frame, isStill, colours, onPinPress, onPlace, onViewChange } = props;
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionAround(frame));
  }, [frame, isReady]);

  function place({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View aria-label={label} style={[StyleSheet.absoluteFill, isStill && styles.still]}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(frame)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onPress={(event) => event.nativeEvent.action !== 'marker-press' && place(event)}
        onPoiClick={place}
        onRegionChangeComplete={(region) => onViewChange?.(boundsOf(region))}
      >
        {pins.map((pin) => (
          <Marker
            // Android draws a marker once, so one that looks different must be a new one.
            key={`${pin.id} ${pin.colour} ${pin.count}`}
            accessibilityLabel={pin.label}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            pinColor={pin.colour}
            draggable={Boolean(onPlace)}
            stopPropagation
            onDragEnd={place}
            onPress={() => onPinPress?.(pin.id)}
          >
            {pin.count ? <Disc pin={pin} ink={colours.onFill} /> : null}
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const canMount = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapsKey === true;

/** Android crashes when a map mounts in a build with no Google key, so that build has no map. */
export const DeviceMap = canMount ? NativeMap : null;

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  disc: {
    minWidth: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontSize: 15, fontWeight: '700' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../device/context';
import type { MapProps } from '../device/map';
import { radius, useColours } from '../kit/theme';
import { useOrganisation } from '../session/state';
import { gazetteer } from './service-area';

type Props = MapProps & Pick<ViewProps, 'style' | 'onLayout'>;

/** The device's map in the app's colours, or nothing on a device that has none. */
export function MapView({ style, onLayout, ...map }: Props): ReactNode {
  const { Map } = useDevice();
  const { mapTileUrl } = useOrganisation();
  const colours = useColours();
  if (!Map) return null;
  return (
    <View style={[styles.frame, { backgroundColor: colours.land }, style]} onLayout={onLayout}>
      <Map {...map} tileUrl={mapTileUrl} gazetteer={gazetteer} colours={colours} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.group, overflow: 'hidden' } });

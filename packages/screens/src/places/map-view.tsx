import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../device/context';
import type { MapProps } from '../device/map';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { Detail } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useOrganisation } from '../session/state';
import { gazetteer } from './service-area';

type Props = MapProps & Pick<ViewProps, 'style' | 'onLayout'>;

/** The device's map in the app's colours, or nothing on a device that has none. */
export function MapView({ style, onLayout, ...map }: Props): ReactNode {
  const { Map } = useDevice();
  const { mapTileUrl } = useOrganisation();
  const colours = useColours();
  const [hasLoadFailed, setLoadFailed] = useState(false);
  if (!Map) return null;
  return (
    <View style={[styles.frame, { backgroundColor: colours.land }, style]} onLayout={onLayout}>
      {hasLoadFailed ? (
        <Column gap="s" grow style={styles.failure}>
          <Detail centred>The map did not load. Check your connection.</Detail>
          <Button label="Try again" onPress={() => setLoadFailed(false)} />
        </Column>
      ) : (
        <Map
          {...map}
          tileUrl={mapTileUrl}
          gazetteer={gazetteer}
          colours={colours}
          onLoadError={() => setLoadFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.group, overflow: 'hidden' },
  failure: { alignItems: 'center', justifyContent: 'center', padding: space.m },
});

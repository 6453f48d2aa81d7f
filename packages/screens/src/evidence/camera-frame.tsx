import { clamp } from 'es-toolkit';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CameraStatus } from '../device/media';
import { EmptyState, Loading } from '../kit/states';
import { paper, radius, useColours } from '../kit/theme';

/** The title, the tags and the buttons. The picture gets the rest of the window. */
const AROUND_THE_PICTURE = 420;

const obstacles = {
  denied: {
    title: 'Camera not allowed',
    text: 'Allow the camera in your settings, or pick from the gallery.',
  },
  unavailable: {
    title: 'No camera found',
    text: 'Close any other app that is using it, or pick from the gallery.',
  },
};

interface Props {
  status: CameraStatus;
  children: ReactNode;
}

/** Holds the viewfinder, and says why there is no picture while there is none. */
export function CameraFrame({ status, children }: Props): ReactNode {
  const { surface } = useColours();
  const backgroundColor = status === 'ready' ? paper.ink : surface;
  const minHeight = clamp(useWindowDimensions().height - AROUND_THE_PICTURE, 200, 546);
  const isBlocked = status === 'denied' || status === 'unavailable';

  return (
    <View style={[styles.frame, { minHeight, backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, isBlocked && styles.hidden]}>{children}</View>
      {status === 'starting' && <Loading label="Starting the camera" />}
      {isBlocked && <EmptyState icon={CameraOff} {...obstacles[status]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.group },
  hidden: { opacity: 0 },
});

import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { CameraStatus } from '../device/media';
import { EmptyState, Loading } from './states';
import { paper, radius, useColours } from './theme';

const obstacles: Partial<Record<CameraStatus, { title: string; cure: string }>> = {
  denied: { title: 'Camera not allowed', cure: 'Allow the camera in your settings' },
  unavailable: { title: 'The camera did not start', cure: 'Close any other app that is using it' },
};

interface Props {
  status: CameraStatus;
  /** Stays mounted behind an obstacle, so that it starts as soon as it is allowed. */
  camera: ReactNode;
  minHeight: DimensionValue;
  /** What can be done with no camera, as the end of a sentence and perhaps as a button. */
  instead: string;
  remedy?: ReactNode;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** Holds a viewfinder, and says why there is no picture while there is none. */
export function CameraFrame(props: Props): ReactNode {
  const { status, camera, minHeight, instead, remedy, children } = props;
  const { surface } = useColours();
  const backgroundColor = status === 'ready' ? paper.ink : surface;
  const obstacle = obstacles[status];

  return (
    <View style={[styles.frame, { minHeight, backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, obstacle && styles.hidden]}>{camera}</View>
      {status === 'starting' && <Loading label="Starting the camera" />}
      {obstacle && (
        <EmptyState
          icon={CameraOff}
          title={obstacle.title}
          text={`${obstacle.cure}, or ${instead}.`}
        >
          {remedy}
        </EmptyState>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.group },
  hidden: { opacity: 0 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useColours } from './theme';

/** A sun over a panel. */
export function Logo({ size }: { size: number }): ReactNode {
  const { accent, onFill } = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={accent} />
        <Circle cx={32} cy={19} r={7} fill={onFill} />
        <Path d="M18 31h28l7 20H11z" fill={onFill} />
        <Path d="M27.5 30l-3 22M36.5 30l3 22M10 40.5h44" stroke={accent} strokeWidth={2} />
      </Svg>
    </View>
  );
}

import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a cell's size some time after it changed. FlashList throws if that row has gone
 * by then, so the report goes to the row that the cell holds now, if it holds any.
 */
export function RecycledCell({ onLayout, ...view }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

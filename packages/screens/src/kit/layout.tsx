import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'm', grow, style, ...props }: Props): ReactNode {
  const spacing = gap === 'none' ? undefined : { gap: space[gap] };
  return <View {...props} style={[spacing, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Inline({
  gap = 's',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]}
    />
  );
}

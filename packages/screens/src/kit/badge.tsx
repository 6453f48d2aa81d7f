import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, useColours, type Tone } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** For the few states that must be seen first, such as a breach. */
  solid?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  solid,
}: Props): ReactNode {
  const backgroundColor = useColours()[solid ? tone : (`${tone}Tint` as const)];
  const ink = solid ? 'onFill' : tone;
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon glyph={icon} colour={ink} size={14} />}
      <Text kind="caption" colour={ink}>
        {label}
      </Text>
    </Inline>
  );
});

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.capsule,
    maxWidth: '100%',
  },
});

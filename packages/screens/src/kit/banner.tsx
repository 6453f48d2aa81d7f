import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, useColours, type Tone } from './theme';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  /** A plain button that answers the text. */
  children?: ReactNode;
}

export function Banner({ text, tone = 'warning', icon = Info, children }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Tint`];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : 'status'}
      // Android announces only live regions, whatever their role.
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      gap="m"
      style={{ backgroundColor, padding: space.m, borderRadius: radius.group }}
    >
      <Icon glyph={icon} colour={tone} size={20} />
      <Text kind="label" colour={tone}>
        {text}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: { marginLeft: 'auto', marginRight: -space.s, marginVertical: -space.m },
});

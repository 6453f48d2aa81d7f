import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, useColours, type Tone } from './theme';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Banner({ text, tone = 'warning', icon = Info }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="m"
      style={{ backgroundColor, padding: space.m, borderRadius: radius.group }}
    >
      <Icon glyph={icon} colour={tone} size={20} />
      <Text kind="label" colour={tone}>
        {text}
      </Text>
    </Inline>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColours, type Colour } from './theme';

/** Import each from `lucide-react-native/icons/NAME`, so that only those in use are bundled. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  colour = 'text',
  size = 22,
}: Props): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Shape color={colours[colour]} size={size} />
    </View>
  );
});

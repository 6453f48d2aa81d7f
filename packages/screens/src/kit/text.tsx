import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type, useColours, type Colour } from './theme';

interface Props extends TextProps {
  kind?: keyof typeof type;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  kind = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  const color = useColours()[colour];
  return (
    <NativeText
      {...props}
      style={[styles[kind], styles.text, centred && styles.centred, { color }, style]}
    />
  );
}

/** Secondary text: who, when, hints. */
export function Detail(props: Props): ReactNode {
  return <Text kind="detail" colour="neutral" {...props} />;
}

export function Heading({ level, ...props }: Props & { level: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} {...props} />;
}

const styles = StyleSheet.create({
  ...type,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

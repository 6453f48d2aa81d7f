import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Inline } from './layout';
import { Tap } from './tap';
import { Detail, Heading, Text } from './text';
import { radius, space, useColours, type Colour } from './theme';

interface GroupProps {
  title?: string;
  /** A line of explanation under the rows. */
  note?: string;
  children: ReactNode;
}

/** An inset list. Its children are `Row`, `Fact` and `Cell`, or components made of them. */
export function Group({ title, note, children }: GroupProps): ReactNode {
  const colours = useColours();
  return (
    <Column gap="s">
      {title ? (
        <Heading level={2} kind="label" colour="neutral" style={styles.inset}>
          {title}
        </Heading>
      ) : null}
      <View style={[styles.group, { backgroundColor: colours.surface }]}>
        <View style={styles.hideFirstLine}>{children}</View>
      </View>
      {note ? <Detail style={styles.inset}>{note}</Detail> : null}
    </Column>
  );
}

function useCellStyle(): ViewProps['style'] {
  return [styles.cell, { borderTopColor: useColours().line }];
}

interface CellProps {
  gap?: keyof typeof space;
  children: ReactNode;
}

/** A padded place in a group for anything, such as form fields or a log entry. */
export function Cell({ gap = 's', children }: CellProps): ReactNode {
  return (
    <Column gap={gap} style={useCellStyle()}>
      {children}
    </Column>
  );
}

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  /** `accent` or `danger` makes the row an action, which has no chevron. */
  colour?: Colour;
  trailing?: ReactNode;
  /** Marks the row whose screen is open beside the list. */
  isCurrent?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, colour, trailing, isCurrent, onPress } = props;
  const backgroundColor = useColours().accentTint;
  const style = useCellStyle();
  const content = (
    <Inline gap="m">
      {icon && <Icon glyph={icon} colour={colour ?? 'neutral'} />}
      <Column gap="none" grow>
        <Text colour={colour}>{title}</Text>
        {detail ? <Detail>{detail}</Detail> : null}
      </Column>
      {trailing}
      {onPress && !colour && <Icon glyph={ChevronRight} colour="outline" size={20} />}
    </Inline>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap
      aria-current={isCurrent}
      onPress={onPress}
      style={[style, isCurrent && { backgroundColor }]}
    >
      {content}
    </Tap>
  );
}

interface FactProps {
  label: string;
  value?: string;
  children?: ReactNode;
}

/** A label and its value, side by side while they fit. */
export function Fact({ label, value, children }: FactProps): ReactNode {
  return (
    <Inline wrap style={[useCellStyle(), styles.fact]}>
      <Text colour="neutral">{label}</Text>
      <Inline wrap style={styles.value}>
        {value ? <Text selectable>{value}</Text> : null}
        {children}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  group: { borderRadius: radius.group, overflow: 'hidden' },
  hideFirstLine: { marginTop: -1 },
  cell: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    outlineOffset: -3,
  },
  fact: { justifyContent: 'space-between', rowGap: 0, columnGap: space.l },
  value: { flexShrink: 1 },
});

import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { radius, size, space, type, useColours } from './theme';

type Frame = Pick<
  ViewStyle,
  'minHeight' | 'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
>;

/** The outline that every field shares. */
export function useFieldFrame(isInvalid = false): Frame {
  const colours = useColours();
  return {
    minHeight: size.target,
    borderRadius: radius.group,
    borderWidth: isInvalid ? 2 : 1,
    borderColor: isInvalid ? colours.danger : colours.outline,
    backgroundColor: colours.surface,
  };
}

export type InputProps = ComponentProps<typeof TextInput> & { label: string; isInvalid?: boolean };

export function Input({ label, isInvalid, style, ...props }: InputProps): ReactNode {
  const colours = useColours();
  const frame = useFieldFrame(isInvalid);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colours.neutral}
      {...props}
      style={[
        frame,
        styles.input,
        props.multiline && styles.multiline,
        { color: colours.text },
        style,
      ]}
    />
  );
}

export function SearchBox(props: InputProps): ReactNode {
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        placeholder={props.label}
        {...props}
        style={styles.afterIcon}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} colour="neutral" size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: type.body.fontSize, paddingHorizontal: space.m, paddingVertical: space.m },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  afterIcon: { paddingLeft: 42 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});

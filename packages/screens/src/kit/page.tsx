import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { size, space, useColours } from './theme';

export interface PageProps {
  /** Stays above the content as it scrolls. */
  header?: ReactNode;
  /** Stays below the content, above the keyboard: the place for the main button. */
  footer?: ReactNode;
  /** `none` is for content that scrolls itself, and `locked` for while a finger is drawing. */
  scroll?: 'auto' | 'none' | 'locked';
  /** When this changes, the content starts again from the top. */
  scrollKey?: string;
  /** Uses the whole window instead of a reading column. */
  wide?: boolean;
  children?: ReactNode;
}

/** The frame of every screen. It keeps clear of the notch, the home bar and the keyboard. */
export function Page({
  header,
  footer,
  scroll = 'auto',
  scrollKey,
  wide,
  children,
}: PageProps): ReactNode {
  const colours = useColours();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const column = [styles.column, !wide && { maxWidth: size.column }];
  const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colours.ground }]}
    >
      <View style={[styles.fill, safe]}>
        {header ? <View style={column}>{header}</View> : null}
        {scroll === 'none' ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={scroll === 'auto'}
          >
            <Column gap="xl" style={[column, styles.content]}>
              {children}
            </Column>
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colours.line }]}>
            <Column gap="s" style={column}>
              {footer}
            </Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.l },
  content: { paddingTop: space.m, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, paddingVertical: space.s },
});

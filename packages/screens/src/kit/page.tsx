import { useLayoutEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecordFooterHeight } from './footer-height';
import { Column } from './layout';
import { size, space, useColours, useIsShort } from './theme';

export interface PageProps {
  /** One slim row that always stays at the top. */
  bar?: ReactNode;
  /** Stays above the content, or scrolls away with it where it would leave too little room. */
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

function Footer({ children }: { children: ReactNode }): ReactNode {
  const borderTopColor = useColours().line;
  const recordHeight = useRecordFooterHeight();
  return (
    <View style={[styles.footer, { borderTopColor }]} onLayout={recordHeight}>
      {children}
    </View>
  );
}

/** The frame of every screen. It keeps clear of the notch, the home bar and the keyboard. */
export function Page(props: PageProps): ReactNode {
  const { bar, header, footer, scroll = 'auto', scrollKey, wide, children } = props;
  const colours = useColours();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const headerScrolls = useIsShort() && scroll !== 'none';
  const column = [styles.column, !wide && { maxWidth: size.column }];
  const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const heading = header ? <View style={column}>{header}</View> : null;

  useLayoutEffect(() => {
    if (scrollKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is not needed twice.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colours.ground }]}
    >
      <View style={[styles.fill, safe]}>
        {bar ? <View style={column}>{bar}</View> : null}
        {!headerScrolls && heading}
        {scroll === 'none' ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={scroll === 'auto'}
          >
            {headerScrolls && heading}
            <Column key={scrollKey} gap="xl" style={[column, styles.content]}>
              {children}
            </Column>
          </ScrollView>
        )}
        {footer ? (
          <Footer>
            <Column gap="s" style={column}>
              {footer}
            </Column>
          </Footer>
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

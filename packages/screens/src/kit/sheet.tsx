import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Column, Inline } from './layout';
import { Overlay } from './overlay';
import { Heading, Text } from './text';
import { radius, space, useColours, useIsDesk } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen's height, for content that scrolls itself. */
  tall?: boolean;
  /** Stays in sight below the content: the place for the main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, tall, footer, children }: SheetProps): ReactNode {
  const colours = useColours();
  const isDesk = useIsDesk();
  const paddingBottom = space.l + useSafeAreaInsets().bottom;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isDesk && styles.centred, { backgroundColor: colours.scrim }]}
      >
        <Column
          style={[
            styles.panel,
            isDesk && styles.dialog,
            tall && styles.tall,
            { backgroundColor: colours.surface, paddingBottom },
          ]}
        >
          <Inline>
            <Heading level={2} kind="heading" style={styles.title}>
              {title}
            </Heading>
            <Button label="Cancel" icon={X} iconOnly look="plain" onPress={onClose} />
          </Inline>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
              <Column style={styles.content}>{children}</Column>
            </ScrollView>
          )}
          {footer ? (
            <Column gap="xs" style={[styles.footer, { borderTopColor: colours.line }]}>
              {footer}
            </Column>
          ) : null}
        </Column>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose'> {
  text: string;
  action: string;
  tone?: 'accent' | 'danger';
  onConfirm: () => Promise<unknown>;
}

export function Confirm({
  title,
  text,
  action,
  tone = 'danger',
  onConfirm,
  onClose,
}: ConfirmProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={action} look="main" tone={tone} onPress={() => onConfirm().then(onClose)} />
      }
    >
      <Text>{text}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    padding: space.l,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.sheet, maxHeight: 640 },
  tall: { height: '88%' },
  title: { flex: 1 },
  // Reaches past the content, so that no focus ring is cut off.
  scroller: { marginHorizontal: -space.l, marginVertical: -space.xs },
  content: { paddingHorizontal: space.l, paddingVertical: space.xs },
  footer: {
    marginHorizontal: -space.l,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderTopWidth: 1,
  },
});

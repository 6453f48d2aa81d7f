import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Column, Inline } from './layout';
import { Heading, Text } from './text';
import { radius, space, useColours, useIsDesk } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen's height, for a list. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel over the screen, shown for as long as it is rendered. Back and Escape close it. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const colours = useColours();
  const isDesk = useIsDesk();
  const paddingBottom = space.l + useSafeAreaInsets().bottom;

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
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
          {children}
        </Column>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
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
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      <Button label={action} look="main" tone={tone} onPress={() => onConfirm().then(onClose)} />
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
});

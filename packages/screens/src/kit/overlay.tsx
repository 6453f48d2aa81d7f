import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { DoubleTapGuard } from './double-tap-guard';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole window, however the phone is held. Back and Escape close it. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <DoubleTapGuard />
    </Modal>
  );
}

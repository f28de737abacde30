import { Modal } from 'react-native';
import { useBrowserBack } from '@/platform/browser-exits';
import type { LayerProps } from './layer';

/** In a browser a Modal presents nothing: each is an element of the page, with its own focus trap. */
export function Layer({ label, onClose, children }: LayerProps) {
  // As Android's Back does.
  useBrowserBack(true, () => onClose());
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

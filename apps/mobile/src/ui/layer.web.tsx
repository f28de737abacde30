import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { useBrowserBack } from '@/platform/browser-exits';
import type { LayerProps } from './layer';

/** In a browser a Modal presents nothing: each is an element of the page, with its own focus trap. */
export function Layer({ label, onClose, children }: LayerProps) {
  // As Android's Back does.
  useBrowserBack(true, () => onClose());
  // The Modal gives focus back too, but not if a field in it took the focus as it opened.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

import { useEffect, useId } from 'react';
import { unshownFailures } from '@/client/action';
import { createStore, useStore } from '@/client/store';
import { describeFailure } from '@/i18n/failures';
import { ConfirmDialog } from './confirm';
import { toast, Toast } from './toast';

const hosts = createStore<string[]>([]);

/**
 * Shows the dialog and the toast. The root has one and so has every open sheet, and only the
 * newest is in use: iOS presents nothing over a modal from outside it.
 */
export function Overlays({ root = false }: { root?: boolean }) {
  const id = useId();
  const newest = useStore(hosts).at(-1);
  useEffect(() => {
    if (root) return unshownFailures.subscribe((error) => toast(describeFailure(error), 'danger'));
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id, root]);

  if (newest !== (root ? undefined : id)) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}

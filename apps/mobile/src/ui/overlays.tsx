import { useEffect, useId } from 'react';
import { unshownFailures } from '@/client/action';
import { createStore, useStore } from '@/client/store';
import { describeFailure } from '@/i18n/failures';
import { ConfirmDialog } from './confirm';
import { toast, Toast } from './toast';

const hosts = createStore<string[]>([]);

/**
 * The root shows questions. The toast is shown by the newest open sheet, and otherwise by the root,
 * because a sheet covers everything outside it.
 */
export function Overlays({ root = false }: { root?: boolean }) {
  const id = useId();
  const newest = useStore(hosts).at(-1);
  useEffect(() => {
    if (root) return unshownFailures.subscribe((error) => toast(describeFailure(error), 'danger'));
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id, root]);

  return (
    <>
      {newest === (root ? undefined : id) && <Toast inSheet={!root} />}
      {root && <ConfirmDialog />}
    </>
  );
}

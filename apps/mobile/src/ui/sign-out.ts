import { useTranslation } from 'react-i18next';
import { useBusy } from '@/client/action';
import { isReadMark, outbox } from '@/client/outbox';
import { signOut } from '@/client/sign-in';
import { confirm } from './confirm';

/** Signs out, after a warning if that would discard something unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { busy, during } = useBusy();
  async function run() {
    const count = outbox.entries.get().filter((entry) => !isReadMark(entry)).length;
    const sure =
      count === 0 ||
      (await confirm({
        title: t('offline.unsentTitle'),
        message: t('offline.unsent', { count }),
        confirmLabel: t('offline.discardAndSignOut'),
        danger: true,
      }));
    if (sure) await during(signOut);
  }
  return { run, busy };
}

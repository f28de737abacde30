import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { useClientId } from '@/client/client-id';
import { isRefusal } from '@/client/failure';
import { confirm } from '@/ui/confirm';

/** For a form that makes a challenge or a game. If an earlier try did arrive, it offers to show that. */
export function useNewPlan(kind: 'challenge' | 'game') {
  const { t } = useTranslation();
  const { id, renew, send } = useClientId();

  async function offerEarlier() {
    const wanted = await confirm({
      title: t('plans.earlier.title'),
      message: t(`plans.earlier.${kind}`),
      confirmLabel: t('plans.earlier.show'),
      cancelLabel: t('plans.earlier.stay'),
    });
    if (wanted) router.push(`/${kind}/${id}`);
  }

  const attempt = (write: (id: string) => Promise<unknown>, onDone: () => unknown) =>
    send(write).then(onDone, (error: unknown) =>
      isRefusal(error, 'id_already_used') ? offerEarlier() : unshownFailures.emit(error),
    );
  return { id, renew, attempt };
}

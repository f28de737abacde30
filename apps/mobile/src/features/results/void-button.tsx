import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useVoid } from './queries';

export function VoidButton({ matchId, mayRule }: { matchId: string; mayRule: boolean }) {
  const { t } = useTranslation();
  const voiding = useVoid();
  async function ask() {
    const sure = await confirm({
      title: t('results.admin.voidTitle'),
      message: t('results.admin.voidHint'),
      confirmLabel: t('results.admin.void'),
      danger: true,
    });
    if (sure) await voiding.attempt({ id: matchId }, () => toast(t('results.admin.voided')));
  }
  if (!mayRule) return <Banner tone="neutral" message={t('refusals.result_own_match')} />;
  return (
    <Button
      variant="danger"
      label={t('results.admin.void')}
      busy={voiding.busy}
      disabled={voiding.blocked}
      onPress={ask}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useRemoveSource } from './queries';

/** Takes back the feed or the imported files, with their bookings. */
export function RemoveSource({ source }: { source: 'feed' | 'bookings' }) {
  const { t } = useTranslation();
  const action = useRemoveSource(source === 'feed' ? 'removeFeed' : 'removeBookings');
  const label = t(`imports.${source}.remove`);
  async function remove() {
    const question = { title: `${label}?`, message: t(`imports.${source}.removeHint`) };
    if (await confirm({ ...question, confirmLabel: label, danger: true }))
      await action.attempt(undefined, () => toast(t('imports.removed')));
  }
  return (
    <Button
      variant={source === 'feed' ? 'danger' : 'plain'}
      label={label}
      busy={action.busy}
      disabled={action.blocked}
      onPress={remove}
    />
  );
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { lastUpdated, useIsOnline } from '@/client/connection';
import { useFormat } from '@/i18n/format';
import { Banner } from './banner';

export function OfflineBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  if (useIsOnline()) return null;
  const since = lastUpdated.get();
  const message = since
    ? t('offline.bannerSince', { when: format.recent(since) })
    : t('offline.banner');
  return <Banner icon={WifiOff} message={message} />;
}

/** Stands beside an action, and says while offline what becomes of it. */
export function OfflineNote({ action }: { action: { offlineNote: string | undefined } }) {
  return action.offlineNote ? <Banner message={action.offlineNote} /> : null;
}

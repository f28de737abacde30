import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { lastUpdated, useIsOnline } from '@/client/connection';
import { useFormat } from '@/i18n/format';
import { Banner } from './banner';
import { Text } from './text';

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

/** Says, while offline, what becomes of an action. It is quiet, as the banner is there too. */
export function OfflineNote({ action }: { action: { offlineNote: string | undefined } }) {
  return action.offlineNote ? (
    <Text variant="tag" color="muted" center>
      {action.offlineNote}
    </Text>
  ) : null;
}

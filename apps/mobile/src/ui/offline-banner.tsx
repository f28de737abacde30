import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/client/connection';
import { useLastUpdated } from '@/client/last-updated';
import { useFormat } from '@/i18n/format';
import { Banner } from './banner';
import { Text } from './text';

export const OfflineBanner = () => (useIsOnline() ? null : <OfflineSince />);

function OfflineSince() {
  const { t } = useTranslation();
  const format = useFormat();
  const since = useLastUpdated();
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

import { noticeKinds } from '@clubmatch/domain/notices';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { getsMail } from './mail-card';
import { askPermission, usePermission } from './permission';
import { useMailSettings, useNotificationSettings } from './queries';

/** For the Agenda. A member who has switched every kind off is left in peace. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const permission = usePermission();
  if (permission === 'undecided')
    return (
      <Reminder
        tone="good"
        icon={Bell}
        message={t('notifications.invitation')}
        action={{ label: t('notifications.turnOn'), onPress: askPermission }}
      />
    );
  if (permission !== 'denied' && permission !== 'installFirst') return null;
  return <PushIsOff />;
}

/** Warns that pushes are off, unless the member hears of challenges by mail. */
function PushIsOff() {
  const { t } = useTranslation();
  const { data: mail } = useMailSettings();
  if (!mail || (getsMail(mail) && mail.kinds.includes('challenges'))) return null;
  return (
    <Reminder
      icon={BellOff}
      message={t('notifications.off')}
      action={{ label: t('notifications.settings'), onPress: () => router.push('/notifications') }}
    />
  );
}

function Reminder(props: Parameters<typeof Banner>[0]) {
  const { data } = useNotificationSettings();
  return data && data.muted.length < noticeKinds.length ? <Banner {...props} /> : null;
}

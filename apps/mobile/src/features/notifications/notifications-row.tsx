import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui/list-row';

export function NotificationsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Bell}
      title={t('notifications.title')}
      onPress={() => router.push('/notifications')}
    />
  );
}

import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useAttentionBadge } from './attention';

/** An admin's way from Profile to Club admin. */
export function AdminRow() {
  const { t } = useTranslation();
  const badge = useAttentionBadge();
  return (
    <RowGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('admin.title')}
        trailing={badge()}
        onPress={() => router.push('/admin')}
      />
    </RowGroup>
  );
}

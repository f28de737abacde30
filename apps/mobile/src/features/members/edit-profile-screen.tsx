import { useTranslation } from 'react-i18next';
import { goBack } from '@/ui/back';
import { ProfileFormScreen } from './profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <ProfileFormScreen
      title={t('members.editProfile')}
      back="/profile"
      submitLabel={t('app.save')}
      onSaved={goBack}
    />
  );
}

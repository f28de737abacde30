import { useTranslation } from 'react-i18next';
import { goBack } from '@/ui/screen';
import { ProfileFormScreen } from './profile-form';

const backToProfile = () => goBack('/profile');

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <ProfileFormScreen
      title={t('members.editProfile')}
      back="/profile"
      submitLabel={t('app.save')}
      onSaved={backToProfile}
    />
  );
}

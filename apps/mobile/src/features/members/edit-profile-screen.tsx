import { useTranslation } from 'react-i18next';
import { Screen, goBack } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { ProfileFormScreen } from './profile-form';
import { useLevels } from './queries';

const backToProfile = () => goBack('/profile');

export function EditProfileScreen() {
  const { t } = useTranslation();
  const query = useLevels();
  const frame = { title: t('members.editProfile'), back: '/profile' };
  if (query.data) {
    return (
      <ProfileFormScreen
        {...frame}
        levels={query.data.items}
        submitLabel={t('app.save')}
        onSaved={backToProfile}
      />
    );
  }
  return (
    <Screen {...frame}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

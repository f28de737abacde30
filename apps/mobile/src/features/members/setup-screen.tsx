import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { IconButton } from '@/ui/button';
import { useSignOut } from '@/ui/sign-out';
import { ProfileFormScreen } from './profile-form';

export function SetupScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const signOut = useSignOut();
  return (
    <ProfileFormScreen
      title={t('members.setup.title')}
      overline={t('members.setup.welcome', { club: club.name })}
      back={false}
      action={<IconButton icon={LogOut} label={t('members.signOut')} onPress={signOut.run} />}
      submitLabel={t('members.setup.next')}
    />
  );
}

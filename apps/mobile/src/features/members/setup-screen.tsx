import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { ProfileFormScreen } from './profile-form';

export function SetupScreen({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const { club } = useMe();
  return (
    <ProfileFormScreen
      title={t('members.setup.title')}
      overline={t('members.setup.welcome', { club: club.name })}
      back={false}
      action={action}
      submitLabel={t('members.setup.next')}
    />
  );
}

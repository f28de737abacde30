import { NewPasswordForm } from '@clubmatch/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { isRefusal } from '@/client/failure';
import { Button } from '@/ui/button';
import { FormFailure, useSchemaForm } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { NewPasswordField } from './fields';
import { showUnreachable, signInAsMyself } from './queries';
import { typedEmail } from './typed-email';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [expired, setExpired] = useState(false);
  const form = useSchemaForm(() => NewPasswordForm, { password: '' });

  async function reset(password: string) {
    const { email } = await call('accounts.resetPassword', { token, password });
    typedEmail.set(email);
    // The password is changed either way. If this fails, the sign-in screen will say why.
    await signInAsMyself({ email, password }).catch(() => {});
    toast(t('accounts.reset.done'));
    router.replace('/sign-in');
  }
  const submit = form.submit(({ password }) =>
    reset(password).catch((error: unknown) =>
      isRefusal(error, 'reset_link_expired') ? setExpired(true) : showUnreachable(form)(error),
    ),
  );

  const frame = { title: t('accounts.reset.title'), back: '/welcome' };
  if (expired || !token) {
    const action = {
      label: t('accounts.reset.again'),
      onPress: () => router.replace('/forgot-password'),
    };
    return (
      <Screen {...frame}>
        <EmptyState icon={Unlink} title={t('refusals.reset_link_expired')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('accounts.reset.save')} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('accounts.reset.intro')}</Text>
      <NewPasswordField form={form} name="password" returnKeyType="go" onSubmitEditing={submit} />
    </Screen>
  );
}

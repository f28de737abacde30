import { ForgotPasswordForm } from '@clubmatch/contract/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { goBack } from '@/ui/back';
import { Button } from '@/ui/button';
import { FormFailure, useSchemaForm } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { EmailField } from './fields';
import { useRequestReset, useResetOptions } from './queries';
import { typedEmail } from './typed-email';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useResetOptions();
  const request = useRequestReset();
  const form = useSchemaForm(() => ForgotPasswordForm, { email: typedEmail.get() });
  const [sentTo, setSentTo] = useState<string>();
  const submit = form.submit(async ({ email }) => {
    await request.run({ email, language });
    setSentTo(email);
  });

  const frame = { title: t('accounts.forgot.title'), back: '/sign-in' };
  const action = { label: t('accounts.forgot.back'), onPress: goBack };
  if (options.data?.canMail === false) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon={MailX}
          title={t('accounts.forgot.noMail')}
          message={t('accounts.forgot.noMailHint')}
          action={action}
        />
      </Screen>
    );
  }
  if (sentTo) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon={MailCheck}
          title={t('accounts.forgot.sent')}
          message={t('accounts.forgot.sentHint', { email: sentTo })}
          action={action}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('accounts.forgot.send')} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('accounts.forgot.intro')}</Text>
      <EmailField form={form} name="email" returnKeyType="send" onSubmitEditing={submit} />
    </Screen>
  );
}

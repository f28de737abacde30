import { MailSignInForm } from '@clubmatch/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { unshownFailures, useBusy } from '@/client/action';
import { isFinal } from '@/client/failure';
import { describeFailure } from '@/i18n/failures';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { FormFailure, FormText, useSchemaForm } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { codeInput } from './code-fields';
import { showUnreachable, signInByMail, useRequestSignInMail } from './queries';
import { typedEmail } from './typed-email';
import { rememberLink, restoreLink } from './wanted-link';

/** Asks for a mail, and then for its code. */
export function MailSignInScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const request = useRequestSignInMail();
  const form = useSchemaForm(() => MailSignInForm, { email: typedEmail.get(), code: '' });
  const typed = useWatch({ control: form.control, name: 'email' });
  const [sentTo, setSentTo] = useState<string>();
  const isSent = sentTo === typed;
  const submit = form.submit(
    ({ email, code }) =>
      (isSent
        ? signInByMail({ email, code })
        : request.run({ email, language }).then(() => setSentTo(typed))
      ).catch(showUnreachable(form)),
    { wrong_claim_code: 'code' },
  );
  const label = t(isSent ? 'accounts.signIn.title' : 'accounts.byMail.send');

  return (
    <Screen
      title={t('accounts.byMail.title')}
      back="/sign-in"
      footer={
        <>
          <FormFailure form={form} />
          <Button label={label} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('accounts.byMail.intro')}</Text>
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('accounts.email')}
        onSubmitEditing={submit}
      />
      {isSent ? (
        <>
          <Text role="status">{t('accounts.byMail.sent')}</Text>
          <FormText
            form={form}
            name="code"
            label={t('accounts.byMail.code')}
            {...codeInput}
            onSubmitEditing={submit}
          />
          <Button
            variant="plain"
            label={t('accounts.code.again')}
            onPress={() =>
              request.attempt({ email: typed, language }, () => toast(t('accounts.code.sent')))
            }
          />
        </>
      ) : null}
    </Screen>
  );
}

/** Where the mail's link leads. Only its button uses the link up, since mail scanners open links. */
export function SignInLinkScreen() {
  const { t } = useTranslation();
  const { token = '', first } = useLocalSearchParams<{ token?: string; first?: string }>();
  const { busy, during } = useBusy();
  const [refusal, setRefusal] = useState<unknown>();
  async function signIn() {
    // Somebody who has just joined from a mail has yet to say when they can play.
    if (first) rememberLink('/availability?first=1');
    else await restoreLink();
    await signInByMail({ token });
  }
  const enter = () =>
    during(signIn).then(
      () => router.replace('/sign-in'),
      (error: unknown) => (isFinal(error) ? setRefusal(error) : unshownFailures.emit(error)),
    );

  const frame = { title: t('accounts.byMail.title'), back: '/welcome' };
  if (refusal) {
    const action = {
      label: t('accounts.reset.again'),
      onPress: () => router.replace('/sign-in-by-mail'),
    };
    return (
      <Screen {...frame}>
        <EmptyState icon={Unlink} title={describeFailure(refusal)} action={action} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={<Button label={t('accounts.signIn.title')} busy={busy} onPress={enter} />}
    >
      <EmptyState icon={MailCheck} title={t('accounts.byMail.ready')} />
    </Screen>
  );
}

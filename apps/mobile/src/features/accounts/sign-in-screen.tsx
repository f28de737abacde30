import { SignInForm } from '@clubmatch/contract/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { FormFailure, FormText, useSchemaForm } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmailField } from './fields';
import { showUnreachable, signInAsMyself, useCanMail } from './queries';
import { typedEmail } from './typed-email';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(() => SignInForm, { email: typedEmail.get(), password: '' });
  const submit = form.submit((values) => signInAsMyself(values).catch(showUnreachable(form)), {
    wrong_credentials: 'password',
  });
  const canMail = useCanMail();
  const goTo = (path: string) => () => {
    typedEmail.set(form.getValues('email'));
    router.push(path);
  };

  return (
    <Screen
      title={t('accounts.signIn.title')}
      back="/welcome"
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('accounts.signIn.title')} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <EmailField form={form} name="email" next="password" />
      <FormText
        form={form}
        name="password"
        kind="password"
        label={t('accounts.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {canMail && (
        <Button
          variant="secondary"
          label={t('accounts.byMail.offer')}
          onPress={goTo('/sign-in-by-mail')}
        />
      )}
      <Button
        variant="plain"
        label={t('accounts.forgot.title')}
        onPress={goTo('/forgot-password')}
      />
    </Screen>
  );
}

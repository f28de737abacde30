import { ChangePasswordForm, SignInForm } from '@clubmatch/contract/accounts';
import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useChangeEmail, useChangePassword } from './queries';

type Props = { onClose: () => void };

export function EmailSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = useChangeEmail();
  const form = useSchemaForm(SignInForm, { email: '', password: '' });
  const submit = form.submit(
    async (values) => {
      await change.run({ ...values, language });
      onClose();
      toast(t('accounts.changeEmail.done', { email: values.email }));
    },
    { email_in_use: 'email', wrong_password: 'password' },
  );
  return (
    <FormSheet
      title={t('accounts.changeEmail.title')}
      form={form}
      action={change}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('accounts.changeEmail.label')}
        hint={t('accounts.changeEmail.hint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        kind="password"
        label={t('accounts.currentPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useSchemaForm(ChangePasswordForm, { password: '', newPassword: '' });
  const submit = form.submit(
    async (values) => {
      await change.run(values);
      onClose();
      toast(t('accounts.reset.done'));
    },
    { wrong_password: 'password' },
  );
  return (
    <FormSheet
      title={t('accounts.changePassword')}
      form={form}
      action={change}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.reset.intro')}</Text>
      <FormText
        form={form}
        name="password"
        kind="password"
        label={t('accounts.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormText
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('accounts.reset.title')}
        hint={t('accounts.passwordHint', { limit: PASSWORD_LENGTH.min })}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

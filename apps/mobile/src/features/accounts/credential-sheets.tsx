import { ChangePasswordForm, SignInForm } from '@clubmatch/contract/accounts';
import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useLanguage } from '@/i18n/language';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { OwnerField } from './password-fields';
import { useChangeEmail, useChangePassword } from './queries';

type Props = { account: Output<'accounts.get'>; onClose: () => void };

/** For an account that has nothing to show but its sign-in: its address may be mistyped. */
const addressAloneForm = () => SignInForm.merge({ password: 'string' });

export function EmailSheet({ account, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = useChangeEmail();
  const mustShow = account.hasPassword || account.emailProved;
  const form = useSchemaForm(mustShow ? () => SignInForm : addressAloneForm, {
    email: '',
    password: '',
  });
  const submit = form.submit(
    async ({ email, password }) => {
      await change.run({ email, ...(password && { password }), language });
      onClose();
      toast(t('accounts.changeEmail.done', { email }));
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
      {mustShow && (
        <OwnerField
          form={form}
          name="password"
          account={account}
          label={t('accounts.currentPassword')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

export function PasswordSheet({ account, onClose }: Props) {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useSchemaForm(() => ChangePasswordForm, { password: '', newPassword: '' });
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
      title={t(account.hasPassword ? 'accounts.changePassword' : 'accounts.addPassword')}
      form={form}
      action={change}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.reset.intro')}</Text>
      <OwnerField
        form={form}
        name="password"
        account={account}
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

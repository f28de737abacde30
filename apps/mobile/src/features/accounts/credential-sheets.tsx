import {
  ChangePasswordForm,
  OptionalPassword,
  OwnAddressForm,
  SignInForm,
} from '@clubmatch/contract/accounts';
import type { AccountMember } from '@clubmatch/contract/memberships';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useLanguage } from '@/i18n/language';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { EmailField, NewPasswordField, OwnerField } from './fields';
import { personName } from './household';
import {
  useAccount,
  useCanMail,
  useChangeEmail,
  useChangePassword,
  useMoveMember,
} from './queries';

type Props = { account: Output<'accounts.get'>; onClose: () => void };

const NEW_ADDRESS_REFUSALS = { email_in_use: 'email', wrong_password: 'password' } as const;

/** An account without a password or a proved address can prove nothing: its address may be a typo. */
const formWithoutProof = () => SignInForm.merge({ password: 'string' });

export function EmailSheet({ account, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = useChangeEmail();
  const needsProof = account.hasPassword || account.emailProved;
  const form = useSchemaForm(needsProof ? () => SignInForm : formWithoutProof, {
    email: '',
    password: '',
  });
  const submit = form.submit(async ({ email, password }) => {
    await change.run({ email, ...(password && { password }), language });
    onClose();
    toast(t('accounts.changeEmail.done', { email }));
  }, NEW_ADDRESS_REFUSALS);
  return (
    <FormSheet
      title={t('accounts.changeEmail.title')}
      form={form}
      action={change}
      onSubmit={submit}
      onClose={onClose}
    >
      <EmailField
        form={form}
        name="email"
        label={t('accounts.changeEmail.label')}
        hint={t('accounts.changeEmail.hint')}
        next="password"
      />
      {needsProof && (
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
        next="newPassword"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

const formWithOptionalPassword = () => OwnAddressForm.merge({ newPassword: OptionalPassword });

type OwnAddressProps = { member: AccountMember; onClose: () => void };

/** Moves one member of a household to an account of their own. */
export function OwnAddressSheet({ member, onClose }: OwnAddressProps) {
  const { t } = useTranslation();
  const move = useMoveMember();
  const name = personName(member);
  const account = useAccount().data ?? { email: '' };
  const canMail = useCanMail();
  const form = useSchemaForm(canMail ? formWithOptionalPassword : () => OwnAddressForm, {
    email: '',
    newPassword: '',
    password: '',
  });
  const submit = form.submit(async ({ newPassword, ...values }) => {
    await move.run({ ...values, ...(newPassword && { newPassword }), id: member.id });
    onClose();
    toast(t('accounts.household.moved', { name, email: values.email }));
  }, NEW_ADDRESS_REFUSALS);
  return (
    <FormSheet
      title={t('accounts.household.move')}
      form={form}
      action={move}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.household.moveIntro', { name })}</Text>
      <EmailField
        form={form}
        name="email"
        label={t('accounts.changeEmail.label')}
        next="newPassword"
      />
      <NewPasswordField form={form} name="newPassword" optional={canMail} next="password" />
      <OwnerField
        form={form}
        name="password"
        account={account}
        label={t('accounts.household.sharedPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

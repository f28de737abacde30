/** Where a server can mail, no form needs a password. */
import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form';
import { Text } from '@/ui/text';
import { codeInput } from './code-fields';
import { useCanMail, useRequestSignInMail } from './queries';

type FieldProps<In extends FieldValues, Out> = ComponentProps<typeof FormText<In, Out>>;

/** The password that somebody chooses, or leaves empty. */
export function NewPasswordField<In extends FieldValues, Out>(props: FieldProps<In, Out>) {
  const { t } = useTranslation();
  const hint = useCanMail() ? 'accounts.optionalPasswordHint' : 'accounts.passwordHint';
  return <FormText kind="newPassword" hint={t(hint, { limit: PASSWORD_LENGTH.min })} {...props} />;
}

type OwnerProps<In extends FieldValues, Out> = FieldProps<In, Out> & {
  /** The account's address. `hasPassword` is unknown while nobody is signed in. */
  account: { email: string; hasPassword?: boolean };
};

/** Shows that an account is one's own: with its password, or with a code that is mailed to it. */
export function OwnerField<In extends FieldValues, Out>({
  account,
  ...field
}: OwnerProps<In, Out>) {
  const { t } = useTranslation();
  const { email, hasPassword = true } = account;
  const sent = account.hasPassword === undefined ? 'accounts.byMail.sent' : 'accounts.owner.sent';
  const language = useLanguage();
  const canMail = useCanMail();
  const request = useRequestSignInMail();
  const [isSent, setSent] = useState(false);
  const offer = hasPassword ? 'accounts.owner.instead' : 'accounts.byMail.send';
  const button = canMail && (
    <Button
      variant={hasPassword || isSent ? 'plain' : 'secondary'}
      label={t(isSent ? 'accounts.code.again' : offer)}
      busy={request.busy}
      disabled={!email}
      onPress={() => request.attempt({ email, language }, () => setSent(true))}
    />
  );
  if (hasPassword && !isSent)
    return (
      <>
        <FormText kind="password" {...field} />
        {button}
      </>
    );
  return (
    <>
      <Text role="status">{t(isSent ? sent : 'accounts.owner.needsCode', { email })}</Text>
      {!isSent && button}
      <FormText
        {...field}
        {...codeInput}
        autoFocus={false}
        label={t('accounts.byMail.code')}
        hint={undefined}
      />
      {isSent && button}
    </>
  );
}

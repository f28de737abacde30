/** The fields that the forms about an account share. */
import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { FormText, type FormTextProps } from '@/ui/form';
import { Text } from '@/ui/text';
import { codeInput } from './code-fields';
import { useCanMail, useRequestSignInMail } from './queries';

type Labelled<In extends FieldValues, Out> = Omit<FormTextProps<In, Out>, 'label'> & {
  label?: string;
};

export function EmailField<In extends FieldValues, Out>(props: Labelled<In, Out>) {
  const { t } = useTranslation();
  return <FormText kind="email" label={t('accounts.email')} {...props} />;
}

export function FederationNoField<In extends FieldValues, Out>(props: Labelled<In, Out>) {
  const { t } = useTranslation();
  return <FormText kind="digits" autoComplete="off" label={t('members.federationNo')} {...props} />;
}

/** A password that somebody chooses. It is `optional` where they can sign in by mail instead. */
export function NewPasswordField<In extends FieldValues, Out>({
  optional,
  ...props
}: Labelled<In, Out> & { optional?: boolean }) {
  const { t } = useTranslation();
  const hint = optional ? 'accounts.optionalPasswordHint' : 'accounts.passwordHint';
  return (
    <FormText
      kind="newPassword"
      label={t('accounts.reset.title')}
      hint={t(hint, { limit: PASSWORD_LENGTH.min })}
      {...props}
    />
  );
}

type OwnerProps<In extends FieldValues, Out> = FormTextProps<In, Out> & {
  /** The account's address. `hasPassword` is unknown while nobody is signed in. */
  account: { email: string; hasPassword?: boolean };
};

/** Proves that an account is one's own: with its password, or with a code that is mailed to it. */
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

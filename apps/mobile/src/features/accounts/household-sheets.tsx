import {
  HouseholdMemberForm,
  OptionalPassword,
  OwnAddressForm,
  type Verdict,
} from '@clubmatch/contract/accounts';
import type { AccountMember } from '@clubmatch/contract/memberships';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useLanguage } from '@/i18n/language';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ClaimCodeField } from './code-fields';
import { personName } from './household';
import { heldInvitation } from './invitation';
import { NewPasswordField, OwnerField } from './password-fields';
import { useAccount, useCanMail, useJoinClub, useMailClaimCode, useMoveMember } from './queries';
import { checkNumber } from './registration';

type Props = { onClose: () => void };

/** Adds a partner's or child's number at this club, after the same check as every registration. */
export function AddMemberSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const clubId = useMe().club.id;
  const join = useJoinClub();
  const mailCode = useMailClaimCode();
  const form = useSchemaForm(() => HouseholdMemberForm, { federationNo: '', code: '' });
  const typed = useWatch({ control: form.control, name: 'federationNo' });
  const [checked, setChecked] = useState<{ typed: string; verdict: Verdict }>();
  const verdict = checked?.typed === typed ? checked.verdict : undefined;
  const asked = verdict?.status === 'needs_code' ? verdict : undefined;
  const claim = { federationNo: typed, clubId, invitation: heldInvitation.get() };

  const submit = form.submit(
    async ({ code }) => {
      const note = (answer: Verdict) => setChecked({ typed, verdict: answer });
      if (!asked && !(await checkNumber(claim, language, note))) return;
      await join.run({ ...claim, code: asked ? code : '', language });
      onClose();
      toast(t('accounts.household.added'));
    },
    {
      number_not_found: 'federationNo',
      number_registered: 'federationNo',
      ...(asked && { wrong_claim_code: 'code' }),
    },
  );
  return (
    <FormSheet
      title={t('accounts.household.add')}
      form={form}
      action={join}
      submitLabel={t('accounts.household.addSubmit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.household.addIntro')}</Text>
      <FormText
        form={form}
        name="federationNo"
        kind="digits"
        autoComplete="off"
        label={t('members.federationNo')}
        onSubmitEditing={submit}
      />
      {asked && (
        <ClaimCodeField
          form={form}
          name="code"
          onSubmitEditing={submit}
          byMail={asked.byMail}
          mailAgain={(onSent) => mailCode.attempt({ ...claim, language }, onSent)}
        />
      )}
    </FormSheet>
  );
}

const ownAddressWithMail = () => OwnAddressForm.merge({ newPassword: OptionalPassword });

export function OwnAddressSheet({ member, onClose }: Props & { member: AccountMember }) {
  const { t } = useTranslation();
  const move = useMoveMember();
  const name = personName(member);
  const account = useAccount().data ?? { email: '' };
  const form = useSchemaForm(useCanMail() ? ownAddressWithMail : () => OwnAddressForm, {
    email: '',
    newPassword: '',
    password: '',
  });
  const submit = form.submit(
    async ({ newPassword, ...values }) => {
      await move.run({ ...values, ...(newPassword && { newPassword }), id: member.id });
      onClose();
      toast(t('accounts.household.moved', { name, email: values.email }));
    },
    { email_in_use: 'email', wrong_password: 'password' },
  );
  return (
    <FormSheet
      title={t('accounts.household.move')}
      form={form}
      action={move}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.household.moveIntro', { name })}</Text>
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('accounts.changeEmail.label')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('accounts.reset.title')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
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

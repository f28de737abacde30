import { HouseholdMemberForm, type Verdict } from '@clubmatch/contract/accounts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useLanguage } from '@/i18n/language';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ClaimCodeField } from './code-fields';
import { FederationNoField } from './fields';
import { heldInvitation } from './invitation';
import { useJoinClub, useMailClaimCode } from './queries';
import { checkNumber } from './registration';

/** Adds a partner's or child's number at this club, after the same check as every registration. */
export function AddMemberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const clubId = useMe().club.id;
  const join = useJoinClub();
  const mailCode = useMailClaimCode();
  const form = useSchemaForm(() => HouseholdMemberForm, { federationNo: '', code: '' });
  const typed = useWatch({ control: form.control, name: 'federationNo' });
  const [checked, setChecked] = useState<{ typed: string; verdict: Verdict }>();
  const verdict = checked?.typed === typed ? checked.verdict : undefined;
  const codeNeeded = verdict?.status === 'needs_code' ? verdict : undefined;
  const claim = { federationNo: typed, clubId, invitation: heldInvitation.get() };

  const submit = form.submit(
    async ({ code }) => {
      const onVerdict = (answer: Verdict) => setChecked({ typed, verdict: answer });
      if (!codeNeeded && !(await checkNumber(claim, language, onVerdict))) return;
      await join.run({ ...claim, code: codeNeeded ? code : '', language });
      onClose();
      toast(t('accounts.household.added'));
    },
    {
      number_not_found: 'federationNo',
      number_registered: 'federationNo',
      ...(codeNeeded && { wrong_claim_code: 'code' }),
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
      <FederationNoField form={form} name="federationNo" onSubmitEditing={submit} />
      {codeNeeded && (
        <ClaimCodeField
          form={form}
          name="code"
          onSubmitEditing={submit}
          byMail={codeNeeded.byMail}
          mailAgain={(onSent) => mailCode.attempt({ ...claim, language }, onSent)}
        />
      )}
    </FormSheet>
  );
}

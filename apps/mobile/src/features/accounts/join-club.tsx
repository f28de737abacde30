import { ClaimCodeForm } from '@clubmatch/contract/accounts';
import type { Membership } from '@clubmatch/contract/memberships';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { toast } from '@/ui/toast';
import { ClaimCodeField } from './code-fields';
import { proofIn } from './invitation';
import { useJoinClub, useMailClaimCode } from './queries';
import { checkNumber } from './registration';

type Props = { club: Membership; federationNo: string };

/** Joins another club that lists the member's number: at once, or with a claim code if it asks one. */
export function JoinButton({ club: { clubId, clubName, standing, byMail }, federationNo }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const join = useJoinClub();
  const mailCode = useMailClaimCode();
  const form = useSchemaForm(() => ClaimCodeForm, { code: '' });
  const [asking, setAsking] = useState(false);
  const label = t('accounts.clubs.join');
  const mail = (onSent: () => void) => mailCode.attempt({ federationNo, clubId, language }, onSent);
  const welcome = () => toast(t('accounts.clubs.joined', { club: clubName }));
  const submit = form.submit(
    ({ code }) => join.run({ clubId, ...proofIn(code), language }).then(welcome),
    {
      wrong_claim_code: 'code',
    },
  );

  async function begin() {
    if (standing === 'open') return join.attempt({ clubId, ...proofIn(''), language }, welcome);
    if (byMail) await checkNumber({ federationNo, clubId }, language).catch(unshownFailures.emit);
    return setAsking(true);
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`${label}: ${clubName}`}
        busy={join.busy || mailCode.busy}
        disabled={join.blocked}
        onPress={begin}
      />
      {asking && (
        <FormSheet
          title={clubName}
          form={form}
          action={join}
          submitLabel={label}
          onSubmit={submit}
          onClose={() => setAsking(false)}
        >
          <ClaimCodeField
            form={form}
            name="code"
            onSubmitEditing={submit}
            byMail={byMail}
            mailAgain={mail}
          />
        </FormSheet>
      )}
    </>
  );
}

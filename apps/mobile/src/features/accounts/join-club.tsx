import { ClaimCodeForm, type Membership } from '@clubmatch/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { toast } from '@/ui/toast';
import { CodeRequest, codeInput } from './code-request';
import { useJoinClub, useMailClaimCode } from './queries';

type Props = { club: Membership; federationNo: string };

/** Passes another club's own check: at once, or with its claim code. */
export function JoinButton({ club: { clubId, clubName, standing, byMail }, federationNo }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const join = useJoinClub();
  const mailCode = useMailClaimCode();
  const form = useSchemaForm(ClaimCodeForm, { code: '' });
  const [asking, setAsking] = useState(false);
  const [mailed, setMailed] = useState(false);
  const label = t('accounts.clubs.join');
  const mail = (onSent: () => void) => mailCode.attempt({ federationNo, clubId, language }, onSent);
  const welcome = () => toast(t('accounts.clubs.joined', { club: clubName }));
  const submit = form.submit(({ code }) => join.run({ clubId, code, language }).then(welcome), {
    wrong_claim_code: 'code',
  });

  async function begin() {
    if (standing === 'open') return join.attempt({ clubId, code: '', language }, welcome);
    // A new mail would void the code that the member may just have gone to fetch.
    if (byMail && !mailed) await mail(() => setMailed(true));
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
          <CodeRequest byMail={mailed} mailAgain={mail}>
            <FormText
              form={form}
              name="code"
              label={t('accounts.code.label')}
              {...codeInput}
              onSubmitEditing={submit}
            />
          </CodeRequest>
        </FormSheet>
      )}
    </>
  );
}

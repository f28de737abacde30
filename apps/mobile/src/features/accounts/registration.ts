import { RegisterForm, type Claim, type Verdict } from '@clubmatch/contract/accounts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '@/client/api';
import { refusalError } from '@/client/failure';
import { startSession } from '@/client/sign-in';
import { useLanguage } from '@/i18n/language';
import { device } from '@/platform/device';
import { describeProblem } from '@/i18n/failures';
import { useSchemaForm } from '@/ui/form';
import { showUnreachable, useMailClaimCode } from './queries';

export type Clubs = Extract<Verdict, { status: 'several_clubs' }>['clubs'];

/** What is known about the number as it was `typed`. Typing another starts afresh. */
type Progress = { typed: string; clubs?: Clubs; clubId?: string; verdict?: Verdict };

/** One form that grows: the server may ask for a club, and then for a claim code. */
export function useRegistration(firstNumber: string) {
  const language = useLanguage();
  const mailCode = useMailClaimCode();
  const form = useSchemaForm(RegisterForm, {
    federationNo: firstNumber,
    email: '',
    password: '',
    code: '',
    acceptsRules: false,
  });
  const typed = useWatch({ control: form.control, name: 'federationNo' });
  const [progress, setProgress] = useState<Progress>();
  const known: Progress = progress?.typed === typed ? progress : { typed };
  const { clubs, clubId, verdict } = known;
  const askedForCode = verdict?.status === 'needs_code';

  /** True if nothing more is needed from the member. */
  async function verify(claim: Claim) {
    const answer = await call('accounts.verifyMember', claim);
    setProgress({ ...known, verdict: answer, ...('clubs' in answer && { clubs: answer.clubs }) });
    if (answer.status === 'not_found') throw refusalError({ code: 'number_not_found' });
    if (answer.status === 'registered') throw refusalError({ code: 'number_registered' });
    if (answer.status === 'needs_code' && answer.byMail) await mailCode.run({ ...claim, language });
    return answer.status === 'open';
  }

  async function register({ code, ...account }: typeof RegisterForm.infer) {
    const claim = { federationNo: account.federationNo, ...(clubId && { clubId }) };
    if (askedForCode && !code) {
      return form.setError(
        'code',
        { message: describeProblem({ code: 'required' }) },
        { shouldFocus: true },
      );
    }
    if (!askedForCode && !(await verify(claim))) return;
    const input = { ...account, ...claim, code: askedForCode ? code : '', language, device };
    await startSession(await call('accounts.register', input));
  }

  return {
    form,
    verdict,
    clubs,
    clubId,
    chooseClub: (chosen: string) => {
      form.clearErrors('federationNo');
      setProgress({ typed, clubs, clubId: chosen });
    },
    mailAgain: (onSent: () => void) =>
      mailCode.attempt({ federationNo: typed, ...(clubId && { clubId }), language }, onSent),
    submit: form.submit((values) => register(values).catch(showUnreachable(form)), {
      number_not_found: 'federationNo',
      number_registered: 'federationNo',
      email_taken: 'email',
      ...(askedForCode && { wrong_claim_code: 'code' }),
    }),
  };
}

import {
  OptionalPassword,
  RegisterForm,
  type Claim,
  type Verdict,
} from '@clubmatch/contract/accounts';
import type { Language } from '@clubmatch/domain/languages';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '@/client/api';
import { isRefusal, refusalError } from '@/client/failure';
import { startSession } from '@/client/sign-in';
import { useLanguage } from '@/i18n/language';
import { device } from '@/platform/device';
import { describeProblem } from '@/i18n/failures';
import { useSchemaForm } from '@/ui/form';
import { heldInvitation } from './invitation';
import { showUnreachable, useCanMail, useMailClaimCode } from './queries';

export type Clubs = Extract<Verdict, { status: 'several_clubs' }>['clubs'];

/** What is known about the number as it was `typed`. Typing another starts afresh. */
type Progress = { typed: string; clubs?: Clubs; clubId?: string; verdict?: Verdict };

/**
 * Asks the server about a federation number, and resolves with true if it needs no further proof.
 * Where it needs a claim code, this has one mailed, unless one was mailed already.
 */
export async function checkNumber(
  claim: Claim,
  language: Language,
  onVerdict?: (answer: Verdict) => void,
) {
  const answer = await call('accounts.verifyMember', claim);
  onVerdict?.(answer);
  if (answer.status === 'not_found') throw refusalError({ code: 'number_not_found' });
  if (answer.status === 'registered') throw refusalError({ code: 'number_registered' });
  if (answer.status === 'needs_code' && answer.byMail && !answer.mailed)
    await call('accounts.mailClaimCode', { ...claim, language });
  return answer.status === 'open';
}

const formWithOptionalPassword = () => RegisterForm.merge({ password: OptionalPassword });

/** One form that grows: the server may ask for a club, and then for a claim code. */
export function useRegistration(firstNumber: string) {
  const language = useLanguage();
  const mailCode = useMailClaimCode();
  const canMail = useCanMail();
  const form = useSchemaForm(canMail ? formWithOptionalPassword : () => RegisterForm, {
    federationNo: firstNumber,
    email: '',
    password: '',
    code: '',
    acceptsRules: false,
  });
  const typed = useWatch({ control: form.control, name: 'federationNo' });
  const [progress, setProgress] = useState<Progress>();
  const email = useWatch({ control: form.control, name: 'email' });
  const [takenEmail, setTakenEmail] = useState<string>();
  const known: Progress = progress?.typed === typed ? progress : { typed };
  const { clubs, clubId, verdict } = known;
  const askedForCode = verdict?.status === 'needs_code';
  const claimOf = (federationNo: string): Claim => ({
    federationNo,
    ...(clubId && { clubId }),
    ...(heldInvitation.get() && { invitation: heldInvitation.get() }),
  });

  const verify = (claim: Claim) =>
    checkNumber(claim, language, (answer) =>
      setProgress({ ...known, verdict: answer, ...('clubs' in answer && { clubs: answer.clubs }) }),
    );

  async function register({ code, password, ...account }: typeof RegisterForm.infer) {
    const claim = claimOf(account.federationNo);
    if (askedForCode && !code) {
      return form.setError(
        'code',
        { message: describeProblem({ code: 'required' }) },
        { shouldFocus: true },
      );
    }
    if (!askedForCode && !(await verify(claim))) return;
    const input = { ...account, ...claim, code: askedForCode ? code : '', language, device };
    const tokens = await call('accounts.register', {
      ...input,
      ...(password && { password }),
    }).catch((error: unknown) => {
      if (isRefusal(error, 'email_taken')) setTakenEmail(email);
      throw error;
    });
    await startSession(tokens);
  }

  return {
    form,
    canMail,
    /** The typed address has an account, to which its owner can add the number. */
    takenEmail: takenEmail === email ? email : undefined,
    verdict,
    clubs,
    clubId,
    chooseClub: (chosen: string) => {
      form.clearErrors('federationNo');
      setProgress({ typed, clubs, clubId: chosen });
    },
    mailAgain: (onSent: () => void) => mailCode.attempt({ ...claimOf(typed), language }, onSent),
    submit: form.submit((values) => register(values).catch(showUnreachable(form)), {
      number_not_found: 'federationNo',
      number_registered: 'federationNo',
      email_taken: 'email',
      password_needed: 'password',
      ...(askedForCode && { wrong_claim_code: 'code' }),
    }),
  };
}

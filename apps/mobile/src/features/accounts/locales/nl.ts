import type { en } from './en';

export const nl: typeof en = {
  refusals: { wrong_credentials: 'Onjuist e-mailadres of wachtwoord' },
};

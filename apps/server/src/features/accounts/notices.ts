import { defineNotice } from '../notifications/notices';

/** It names nobody: whoever waits may be a stranger, and chose their name themselves. */
export const somebodyWaits = defineNotice('member.waiting', {
  kind: 'messages',
  opens: () => '/admin/members?filter=unconfirmed',
  nl: () => ['Iemand wacht op bevestiging', 'Er is een aanmelding met alleen een bondsnummer.'],
  en: () => [
    'Somebody is waiting to be confirmed',
    'They registered with a federation number alone.',
  ],
});

export const letIn = defineNotice('member.confirmed', {
  kind: 'messages',
  opens: () => '/find',
  nl: () => ['Welkom bij Clubmatch', 'Je club heeft je aanmelding bevestigd.'],
  en: () => ['Welcome to Clubmatch', 'Your club has confirmed your registration.'],
});

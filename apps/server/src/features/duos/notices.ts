import { defineNotice } from '../notifications/notices';

export const duoNotices = {
  pending: defineNotice('duo.pending', {
    kind: 'duos',
    needsAnswer: true,
    opens: () => '/agenda',
    nl: ({ actor }) => ['Samen een duo?', `${actor} wil een duo met je vormen.`],
    en: ({ actor }) => ['Duo invite', `${actor} wants to form a duo with you.`],
  }),
  accepted: defineNotice('duo.accepted', {
    kind: 'duos',
    opens: () => '/profile',
    nl: ({ actor }) => ['Jullie zijn een duo', `${actor} heeft je uitnodiging geaccepteerd.`],
    en: ({ actor }) => ['You are a duo', `${actor} accepted your invite.`],
  }),
  declined: defineNotice('duo.declined', {
    kind: 'duos',
    opens: () => '/profile',
    nl: ({ actor }) => ['Geen duo', `${actor} heeft je uitnodiging afgeslagen.`],
    en: ({ actor }) => ['No duo', `${actor} declined your invite.`],
  }),
  expired: defineNotice('duo.expired', {
    kind: 'duos',
    opens: () => '/profile',
    nl: ({ actor }) => [
      'Uitnodiging verlopen',
      `${actor} heeft niet op je duo-uitnodiging geantwoord.`,
    ],
    en: ({ actor }) => ['Invite expired', `${actor} did not answer your duo invite.`],
  }),
  // It gives no reason and no name, since a block may be what ended it.
  withdrawn: defineNotice('duo.withdrawn', {
    kind: 'duos',
    opens: () => '/profile',
    nl: () => ['Uitnodiging vervallen', 'Een uitnodiging om een duo te vormen geldt niet meer.'],
    en: () => ['Invite is off', 'An invite to form a duo no longer stands.'],
  }),
  dissolved: defineNotice('duo.dissolved', {
    kind: 'duos',
    endsPlan: true,
    opens: () => '/profile',
    nl: () => ['Duo opgeheven', 'Je kunt een nieuwe partner zoeken.'],
    en: () => ['Duo dissolved', 'You can look for a new partner.'],
  }),
};

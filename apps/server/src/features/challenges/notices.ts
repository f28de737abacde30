import { defineNotice } from '../notifications/notices';

/** What the other players hear when somebody sends or answers a challenge. */
export const challengeNotices = {
  pending: defineNotice('challenge.pending', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor }) => ['Nieuwe uitdaging', `${actor} daagt je uit.`],
    en: ({ actor }) => ['New challenge', `${actor} challenges you.`],
  }),
  sentForDuo: defineNotice('challenge.sentForDuo', {
    kind: 'challenges',
    nl: ({ actor }) => ['Uitdaging verstuurd', `${actor} heeft namens jullie duo uitgedaagd.`],
    en: ({ actor }) => ['Challenge sent', `${actor} sent a challenge for your duo.`],
  }),
  countered: defineNotice('challenge.countered', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor }) => ['Andere tijden', `${actor} stelt andere momenten voor.`],
    en: ({ actor }) => ['Other times', `${actor} suggests other moments.`],
  }),
  accepted: defineNotice('challenge.accepted', {
    kind: 'challenges',
    nl: ({ actor, when }) => ['Jullie spelen', `${actor} heeft ${when} gekozen.`],
    en: ({ actor, when }) => ['Game on', `${actor} picked ${when}.`],
  }),
  declined: defineNotice('challenge.declined', {
    kind: 'challenges',
    endsPlan: true,
    nl: ({ actor }) => ['Deze keer niet', `${actor} heeft de uitdaging afgeslagen.`],
    en: ({ actor }) => ['Not this time', `${actor} declined the challenge.`],
  }),
  withdrawn: defineNotice('challenge.withdrawn', {
    kind: 'challenges',
    endsPlan: true,
    nl: ({ actor }) => ['Uitdaging ingetrokken', `${actor} heeft de uitdaging ingetrokken.`],
    en: ({ actor }) => ['Challenge withdrawn', `${actor} withdrew the challenge.`],
  }),
  expired: defineNotice('challenge.expired', {
    kind: 'challenges',
    endsPlan: true,
    nl: ({ when }) => ['Uitdaging verlopen', `Er is geen moment gekozen. Het laatste was ${when}.`],
    en: ({ when }) => ['Challenge expired', `No moment was picked. The last one was ${when}.`],
  }),
  lapsed: defineNotice('challenge.lapsed', {
    kind: 'challenges',
    endsPlan: true,
    nl: () => ['Uitdaging vervallen', 'Een open uitdaging kan niet meer gespeeld worden.'],
    en: () => ['Challenge is off', 'An open challenge can no longer be played.'],
  }),
};

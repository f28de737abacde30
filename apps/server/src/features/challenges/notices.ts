import { defineNotice } from '../notifications/notices';

const about = (nl: [title: string, deed: string], en: [title: string, deed: string]) =>
  defineNotice<string>({
    kind: 'challenges',
    nl: (name) => ({ title: nl[0], body: `${name} ${nl[1]}` }),
    en: (name) => ({ title: en[0], body: `${name} ${en[1]}` }),
  });

/** What the other side hears when a challenge gets this status. */
export const challengeNotices = {
  pending: about(['Nieuwe uitdaging', 'daagt je uit.'], ['New challenge', 'challenges you.']),
  accepted: about(['Jullie spelen', 'heeft een moment gekozen.'], ['Game on', 'picked a moment.']),
  declined: about(
    ['Deze keer niet', 'heeft je uitdaging afgeslagen.'],
    ['Not this time', 'declined your challenge.'],
  ),
  withdrawn: about(
    ['Uitdaging ingetrokken', 'heeft de uitdaging ingetrokken.'],
    ['Challenge withdrawn', 'withdrew the challenge.'],
  ),
};

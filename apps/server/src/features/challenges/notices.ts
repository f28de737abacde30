import { deedNotice, plainNotice } from '../notifications/deeds';

/** What the other players hear when somebody sends or answers a challenge. */
export const challengeNotices = {
  pending: deedNotice(
    'challenges',
    ['Nieuwe uitdaging', 'daagt je uit.'],
    ['New challenge', 'challenges you.'],
  ),
  sentForDuo: deedNotice(
    'challenges',
    ['Uitdaging verstuurd', 'heeft namens jullie duo uitgedaagd.'],
    ['Challenge sent', 'sent a challenge for your duo.'],
  ),
  countered: deedNotice(
    'challenges',
    ['Andere tijden', 'stelt andere momenten voor.'],
    ['Other times', 'suggests other moments.'],
  ),
  accepted: deedNotice(
    'challenges',
    ['Jullie spelen', 'heeft een moment gekozen.'],
    ['Game on', 'picked a moment.'],
  ),
  declined: deedNotice(
    'challenges',
    ['Deze keer niet', 'heeft de uitdaging afgeslagen.'],
    ['Not this time', 'declined the challenge.'],
  ),
  withdrawn: deedNotice(
    'challenges',
    ['Uitdaging ingetrokken', 'heeft de uitdaging ingetrokken.'],
    ['Challenge withdrawn', 'withdrew the challenge.'],
  ),
  lapsed: plainNotice(
    'challenges',
    ['Uitdaging vervallen', 'Een open uitdaging kan niet meer gespeeld worden.'],
    ['Challenge is off', 'An open challenge can no longer be played.'],
  ),
};

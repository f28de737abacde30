import type { ClubScope } from '../../platform/database/scopes';
import type { GameRow } from '../games/game';
import { subjectOf } from '../games/notices';
import { defineNotice, notify } from '../notifications/notices';
import { type Named, seriesName } from '../series/notices';

const named = { kind: 'matches', lookUp: seriesName } as const;

const aboutDates = {
  areYouIn: defineNotice<object, Named>('group.areYouIn', {
    ...named,
    needsAnswer: true,
    nl: ({ name, when }) => ['Doe je mee?', `${name} speelt op ${when}.`],
    en: ({ name, when }) => ['Are you in?', `${name} plays on ${when}.`],
  }),
  sittingOut: defineNotice<object, Named>('group.sittingOut', {
    ...named,
    nl: ({ name, when }) => [
      'Je slaat deze keer over',
      `${name} zit vol op ${when}. Valt er iemand uit, dan kun je alsnog spelen.`,
    ],
    en: ({ name, when }) => [
      'You sit out this time',
      `${name} is full on ${when}. If somebody drops out, you may still play.`,
    ],
  }),
  askingOthers: defineNotice<object, Named>('group.askingOthers', {
    ...named,
    nl: ({ name, when }) => ['Je hebt een plek', `${name} is op ${when} nog niet compleet.`],
    en: ({ name, when }) => ['You have a place', `${name} is not complete yet on ${when}.`],
  }),
  short: defineNotice<object, Named>('group.short', {
    ...named,
    needsAnswer: true,
    nl: ({ name, when }) => [
      'Nog geen invaller',
      `${name} is niet compleet op ${when}. Spelen jullie toch, of zeg je af?`,
    ],
    en: ({ name, when }) => [
      'No substitute yet',
      `${name} is short on ${when}. Will you play anyway, or call it off?`,
    ],
  }),
  playsShort: defineNotice<object, Named>('group.playsShort', {
    ...named,
    nl: ({ name, when }) => ['Het gaat door', `${name} speelt op ${when}, ook zonder invaller.`],
    en: ({ name, when }) => [
      'It goes ahead',
      `${name} plays on ${when}, even without a substitute.`,
    ],
  }),
};

export const tellOfGroupDate = (
  scope: ClubScope,
  date: GameRow,
  notice: keyof typeof aboutDates,
  to: string[],
) => notify(scope, aboutDates[notice], { to, start: date.startsAt, subject: subjectOf(date) });

const reserveWanted = defineNotice<object, Named>('group.reserveWanted', {
  ...named,
  needsAnswer: true,
  nl: ({ name, when }) => ['Kun je invallen?', `${name} zoekt nog iemand voor ${when}.`],
  en: ({ name, when }) => ['Can you step in?', `${name} needs a player on ${when}.`],
});

export const tellReserves = (scope: ClubScope, court: GameRow, to: string[]) =>
  notify(scope, reserveWanted, { to, start: court.startsAt, subject: subjectOf(court) });

const aboutMembership = {
  invited: defineNotice<object, Named>('group.invited', {
    ...named,
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor, name }) => ['Uitnodiging voor een groep', `${actor} vraagt je voor ${name}.`],
    en: ({ actor, name }) => ['Invitation to a group', `${actor} asks you to join ${name}.`],
  }),
  asking: defineNotice<object, Named>('group.asking', {
    ...named,
    nl: ({ actor, name }) => ['Iemand wil meedoen', `${actor} wil graag bij ${name}.`],
    en: ({ actor, name }) => ['Somebody wants to join', `${actor} would like to join ${name}.`],
  }),
  admitted: defineNotice<object, Named>('group.admitted', {
    ...named,
    nl: ({ name }) => ['Welkom in de groep', `Je hoort nu bij ${name}.`],
    en: ({ name }) => ['Welcome to the group', `You are now in ${name}.`],
  }),
  removed: defineNotice<object, Named>('group.removed', {
    ...named,
    opens: () => '/groups',
    nl: ({ name }) => ['Je zit niet in de groep', `${name} heeft geen plek voor je.`],
    en: ({ name }) => ['You are not in the group', `${name} has no place for you.`],
  }),
  organising: defineNotice<object, Named>('group.organising', {
    ...named,
    nl: ({ name }) => ['Je bent nu organisator', `Je kunt ${name} wijzigen en mensen uitnodigen.`],
    en: ({ name }) => ['You are an organiser now', `You can change ${name} and invite people.`],
  }),
};

export const tellOfGroup = (
  scope: ClubScope,
  { id }: { id: string },
  notice: keyof typeof aboutMembership,
  to: string[],
) => notify(scope, aboutMembership[notice], { to, subject: { kind: 'group', id } });

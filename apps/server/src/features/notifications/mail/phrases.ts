/** The words that answer pages share. */
import type { Person } from '@clubmatch/contract/fields';
import type { Language } from '@clubmatch/domain/languages';
import { spanOf } from '@clubmatch/domain/moments';
import { FORMER_MEMBER } from '@clubmatch/domain/names';
import { type Format, type Sport, sportName } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { Fact } from '../../../platform/pages/layout';
import { sayMoment } from '../moment-words';

const WORDS = {
  nl: { when: 'Wanneer', singles: 'enkel', doubles: 'dubbel' },
  en: { when: 'When', singles: 'singles', doubles: 'doubles' },
};

export function phrasesIn(language: Language, zone: string) {
  const words = WORDS[language];
  const list = new Intl.ListFormat(language === 'en' ? 'en-GB' : language);
  const moment = (start: string) => sayMoment(language, { start: new Date(start), zone });
  /** "Tue 12 Jan, 19:00–20:30" */
  const span = (plan: { start: string; minutes: number }) =>
    `${moment(plan.start)}–${toClubIso(zone, new Date(spanOf(plan).end)).slice(11, 16)}`;
  return {
    moment,
    span,
    when: (plan: Parameters<typeof span>[0]): Fact => [words.when, span(plan)],
    names: (people: Pick<Person, 'name'>[]) =>
      list.format(people.map(({ name }) => name ?? FORMER_MEMBER[language])),
    /** "Tennis singles" */
    game: ({ sport, format }: { sport: Sport; format: Format }) =>
      `${sportName(sport)} ${words[format]}`,
  };
}

export type Phrases = ReturnType<typeof phrasesIn>;

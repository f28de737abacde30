import { clockTime, daysBetween, minutesOf, weekdayOf } from '@clubmatch/domain/dates';
import type { Language } from '@clubmatch/domain/languages';
import { shortName } from '@clubmatch/domain/short-names';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { useMemo } from 'react';
import { useClubClock } from '@/client/club-clock';
import { i18n, useLanguage } from './language';

type Named = { name: string | null };

const MINUTES_A_DAY = 24 * 60;

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * The server writes times with the club's offset, so their date and time parts are already what
 * the club's clock shows. Nothing here converts between zones. `iso` may also be a bare date.
 */
export function createFormat(language: Language, clubTime: (deviceTime?: number) => string) {
  const t = i18n.getFixedT(language);
  const nth = (list: string, index: number) => list.split(' ')[index] ?? '';
  const dateOf = (iso: string) => iso.slice(0, 10);
  const today = () => dateOf(clubTime());
  const time = (iso: string) => iso.slice(11, 16);
  const weekday = (day: number) => nth(t('time.weekdays'), day);
  const weekdayShort = (day: number) => capitalize(nth(t('time.weekdaysShort'), day));
  const month = (iso: string) => nth(t('time.months'), Number(iso.slice(5, 7)) - 1);
  const dayMonth = (iso: string) => `${Number(iso.slice(8, 10))} ${month(iso)}`;
  const day = (iso: string) => `${weekdayShort(weekdayOf(dateOf(iso)))} ${dayMonth(iso)}`;
  const date = (iso: string) => `${dayMonth(iso)} ${iso.slice(0, 4)}`;
  const number = (value: number, digits = 0) =>
    value
      .toLocaleString(language, { minimumFractionDigits: digits, maximumFractionDigits: digits })
      .replace('-', '−');
  const name = (person: Named) => person.name ?? t('app.formerMember');

  function relativeDay(iso: string): string {
    const ahead = daysBetween(today(), dateOf(iso));
    if (ahead === 0) return t('time.today');
    if (ahead === 1) return t('time.tomorrow');
    if (ahead === -1) return t('time.yesterday');
    if (ahead < 0 && ahead > -7) return weekday(weekdayOf(dateOf(iso)));
    return Math.abs(ahead) > 300 ? date(iso) : day(iso);
  }

  const dayAndTime = (iso: string) => `${relativeDay(iso)} ${time(iso)}`;

  function range(start: string, end: string | number): string {
    if (typeof end === 'string') return `${time(start)}–${time(end)}`;
    return `${time(start)}–${clockTime((minutesOf(time(start)) + end) % MINUTES_A_DAY)}`;
  }

  return {
    /** The club's date, as YYYY-MM-DD. */
    today,
    /** 19:30 */
    time,
    /** Tue 12 Jan */
    day,
    /** Jan */
    month,
    /** 12 Jan */
    dayMonth,
    /** 12 Jan 2027 */
    date,
    /** today, tomorrow, yesterday, Monday in the past week, or else Tue 12 Jan */
    relativeDay,
    /** Tue 12 Jan · 19:30 */
    moment: (iso: string) => `${day(iso)} · ${time(iso)}`,
    /** 19:30–21:00, from a start and either an end or a number of minutes */
    range,
    /** Tue 12 Jan · 19:30–21:00 */
    span: ({ start, minutes }: { start: string; minutes: number }) =>
      `${day(start)} · ${range(start, minutes)}`,
    /** 18:42, or yesterday 18:42, from a club time or this device's milliseconds */
    recent(when: string | number) {
      const iso = typeof when === 'number' ? clubTime(when) : when;
      return dateOf(iso) === today() ? time(iso) : dayAndTime(iso);
    },
    /** today 18:42, or yesterday 18:42 */
    dayAndTime,
    /** 18:42 if that is today, and otherwise the day alone */
    timeOrDay: (iso: string) => (dateOf(iso) === today() ? time(iso) : relativeDay(iso)),
    /** Monday, for day 0 */
    weekday: (index: number) => capitalize(weekday(index)),
    /** Mon, for day 0 */
    weekdayShort,
    /** 90 min */
    minutes: (minutes: number): string => t('time.minutes', { minutes }),
    /** 1,142 */
    number,
    /** 6, or 6.4321 */
    federationRating: (value: number) =>
      value.toLocaleString(language, { maximumFractionDigits: 4 }),
    /** +12, −0.4 */
    signed: (value: number, digits = 0) => (value > 0 ? '+' : '') + number(value || 0, digits),
    /** Tennis singles */
    discipline: (sport: Sport, format: Format): string =>
      t(`game.${format}`, { sport: t(`sport.${sport}`) }),
    /** Sanne de Vries, or Former member */
    name,
    /** Names people who are shown together: Sanne, or Jan B. and Jan V. where first names are shared. */
    namesAmong: (people: readonly Named[]) => (person: Named) =>
      person.name === null
        ? name(person)
        : shortName(
            person.name,
            people.flatMap((one) => one.name ?? []),
          ),
    /** Lotte, Bram and Noor */
    list: (items: readonly string[]): string =>
      items.length < 2
        ? items.join('')
        : t('app.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}

export function useFormat() {
  const language = useLanguage();
  const { clubTime } = useClubClock();
  return useMemo(() => createFormat(language, clubTime), [language, clubTime]);
}

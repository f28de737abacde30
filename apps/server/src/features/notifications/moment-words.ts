import type { Language } from '@clubmatch/domain/languages';
import { toClubIso } from '@clubmatch/domain/zone';

const formatIn = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
const formats = { nl: formatIn('nl-NL'), en: formatIn('en-GB') };

/** "Tue 12 Jan, 19:30" on the club's clock, for the text of a notice. */
export const sayMoment = (language: Language, { start, zone }: { start: Date; zone: string }) =>
  formats[language].format(Date.parse(`${toClubIso(zone, start).slice(0, 19)}Z`));

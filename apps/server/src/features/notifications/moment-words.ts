import type { Language } from '@clubmatch/domain/languages';

/** "Tue 12 Jan, 19:30" on the club's clock, for the text of a notice. */
export const sayMoment = (language: Language, { start, zone }: { start: Date; zone: string }) =>
  start.toLocaleString(language === 'nl' ? 'nl-NL' : 'en-GB', {
    timeZone: zone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

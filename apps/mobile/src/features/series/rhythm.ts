import { useTranslation } from 'react-i18next';

/** "Every Tuesday at 19:30". Monday is weekday 0. */
export function useRhythm() {
  const { t } = useTranslation();
  return ({ everyWeeks, weekday, time }: { everyWeeks: number; weekday: number; time: string }) =>
    t(everyWeeks === 1 ? 'series.weekly' : 'series.fortnightly', {
      weekday: t('time.weekdays').split(' ')[weekday],
      time,
    });
}

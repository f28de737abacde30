import type { Format, Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** Padel doubles, or Padel doubles · Just for fun */
export function useGameName() {
  const { t } = useTranslation();
  const { game } = useFormat();
  return ({ sport, format, rated }: { sport: Sport; format: Format; rated: boolean }) =>
    rated ? game(sport, format) : `${game(sport, format)} · ${t('plans.forFun')}`;
}

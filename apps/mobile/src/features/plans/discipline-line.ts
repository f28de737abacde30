import type { Format, Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** Padel doubles, or Padel doubles · Just for fun */
export function useDisciplineLine() {
  const { t } = useTranslation();
  const { discipline } = useFormat();
  return ({ sport, format, rated }: { sport: Sport; format: Format; rated: boolean }) =>
    rated ? discipline(sport, format) : `${discipline(sport, format)} · ${t('plans.forFun')}`;
}

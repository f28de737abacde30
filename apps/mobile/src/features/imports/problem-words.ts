import {
  BOOKING_FIELDS,
  FEED_LIMITS,
  FILE_LIMITS,
  MEMBER_FIELDS,
  type FeedFailure,
  type RowProblem,
} from '@clubmatch/domain/imports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  megabytes: FILE_LIMITS.bytes / MEGABYTE,
  columns: FILE_LIMITS.columns,
  characters: FILE_LIMITS.textLength,
  seconds: FEED_LIMITS.seconds,
};

const fieldNamed = (name: string) =>
  [...MEMBER_FIELDS, ...BOOKING_FIELDS].find((field) => field === name);

/** Puts a problem with a file, a row or the feed into words. */
export function useProblemWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ code, value }: RowProblem | FeedFailure): string => {
    if (code === 'time_invalid' && !value) return t('imports.problem.time_missing');
    const field = code.startsWith('column_') && fieldNamed(value);
    return t(`imports.problem.${code}`, {
      ...LIMITS,
      rows: format.number(FILE_LIMITS.rows),
      value: field ? t(`imports.field.${field}`) : value,
    });
  };
}

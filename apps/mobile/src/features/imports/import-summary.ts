import type { ImportKind, ImportSummary } from '@clubmatch/contract/import-history';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** What an import changed, in one line: "12 new · 3 changed · 2 deactivated". */
export function useImportSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ kind, summary }: { kind: ImportKind; summary: ImportSummary }) => {
    const { added, changed, removed, from, to } = summary;
    const counts = [
      [added, 'added'],
      [changed, 'changed'],
      [removed, kind === 'members' ? 'deactivated' : 'removed'],
    ] as const;
    const parts = counts
      .filter(([count]) => count > 0)
      .map(([count, what]) => t(`imports.summary.${what}`, { amount: format.number(count) }));
    const dates = from && to ? [`${format.dayMonth(from)} – ${format.dayMonth(to)}`] : [];
    return [...(parts.length > 0 ? parts : [t('imports.summary.nothing')]), ...dates].join(' · ');
  };
}

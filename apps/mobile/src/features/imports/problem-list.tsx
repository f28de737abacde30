import type { FileFindings } from '@clubmatch/contract/import-files';
import { leavesRowOut } from '@clubmatch/domain/imports';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { useProblemWords } from './problem-words';
import { ShortList } from './short-list';

export function ProblemList({ problems }: Pick<FileFindings, 'problems'>) {
  const { t } = useTranslation();
  const words = useProblemWords();
  return (
    <ShortList
      title={t('imports.problems')}
      list={problems}
      row={(problem, key) => (
        <ListRow
          key={key}
          title={[t('imports.line', { line: problem.line }), problem.name]
            .filter(Boolean)
            .join(' · ')}
          subtitle={words(problem)}
          trailing={
            leavesRowOut(problem) ? (
              <Badge tone="caution" label={t('imports.leftOut')} />
            ) : (
              <Badge tone="neutral" label={t('imports.kept')} />
            )
          }
        />
      )}
    />
  );
}

import type { ImportKind } from '@clubmatch/contract/import-history';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '@/i18n/format';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useImportSummary } from './import-summary';
import { useUndoable } from './queries';

/** The way to the latest import and its Undo. Nothing when there is none to undo. */
export function LatestImport({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const summaryOf = useImportSummary();
  const latest = useUndoable().data?.items.find((each) => each.kind === kind);
  if (!latest) return null;
  return (
    <RowGroup>
      <ListRow
        icon={Undo2}
        title={t('imports.past.latest')}
        subtitle={`${capitalize(format.relativeDay(latest.at))} · ${summaryOf(latest)}`}
        onPress={() => router.push(`/admin/import/${latest.id}`)}
      />
    </RowGroup>
  );
}

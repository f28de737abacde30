import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { saveFile } from '@/platform/files';
import { toast } from '@/ui/toast';
import { useExportMembers } from './queries';

/** The label and handler of a button that saves the member list as CSV. */
export function useMemberExport() {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const action = useExportMembers();
  const save = (text: string) =>
    saveFile({
      name: `${t('imports.export.file')}-${format.today()}.csv`,
      mimeType: 'text/csv',
      text,
    }).catch(() => toast(t('imports.export.failed'), 'danger'));
  return {
    label: t('imports.export.label'),
    disabled: action.blocked || action.busy,
    onPress: () => action.attempt({ language }, ({ csv }) => save(csv)),
  };
}

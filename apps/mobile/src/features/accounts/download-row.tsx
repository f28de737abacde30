import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { saveFile } from '@/platform/files';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { useDownload } from './queries';

export function DownloadRow() {
  const { t } = useTranslation();
  const name = `clubmatch-${useFormat().today()}.json`;
  const download = useDownload();
  const save = ({ json }: { json: string }) =>
    saveFile({ name, mimeType: 'application/json', text: json }).catch(() =>
      toast(t('accounts.download.failed'), 'danger'),
    );
  return (
    <ListRow
      icon={Download}
      title={t('accounts.download.title')}
      subtitle={t('accounts.download.hint')}
      trailing={null}
      disabled={download.blocked || download.busy}
      onPress={() => download.attempt(undefined, save)}
    />
  );
}

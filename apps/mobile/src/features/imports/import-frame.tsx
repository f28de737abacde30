import type { Href } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '@/client/query';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { LatestImport } from './latest-import';

type Props<Preview> = {
  kind: 'members' | 'bookings';
  back: Href;
  upload: { fileName?: string; pick: () => unknown; query: Query<Preview> };
  footer: ReactNode;
  children: (preview: Preview) => ReactNode;
};

/** What both imports share: choose a file, then see what it would do. */
export function ImportFrame<Preview>({ kind, back, upload, footer, children }: Props<Preview>) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`imports.${kind}.title`)} back={back} footer={footer}>
      {upload.fileName === undefined ? (
        <>
          <EmptyState
            icon={FileUp}
            title={t(`imports.${kind}.pick`)}
            message={t(`imports.${kind}.pickHint`)}
            action={{ label: t('imports.file.choose'), onPress: upload.pick }}
          />
          <LatestImport kind={kind} />
        </>
      ) : (
        <>
          <Card>
            <ListRow
              icon={FileSpreadsheet}
              title={upload.fileName}
              subtitle={t('imports.file.notYet')}
              trailing={<Chip label={t('imports.file.other')} onPress={upload.pick} />}
            />
          </Card>
          <Loaded query={upload.query}>{children}</Loaded>
        </>
      )}
    </Screen>
  );
}

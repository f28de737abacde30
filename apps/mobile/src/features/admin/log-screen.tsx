import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { capitalize, useFormat } from '@/i18n/format';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { useImportSummary } from '../imports/import-summary';
import { useAdminLog } from './queries';

type Line = Output<'clubs.log'>['items'][number];

export function LogScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useAdminLog();
  const when = ({ at }: Line) => capitalize(format.dayAndTime(at));
  const who = ({ admin }: Line) => (admin ? format.name(admin) : t('admin.log.operator'));
  const what = ({ action }: Line) => t(`admin.actions.${action}`);
  const summaryOf = useImportSummary();
  const details = ({ details: text, imported }: Line) =>
    imported ? (
      <Column gap="none" align="flex-start">
        <Text>{summaryOf(imported)}</Text>
        <Chip
          label={t('admin.log.showImport')}
          onPress={() => router.push(`/admin/import/${imported.id}`)}
        />
      </Column>
    ) : (
      text !== '' && <Text grow>{text}</Text>
    );

  return (
    <Screen wide scroll={false} title={t('admin.pages.log')} back="/admin">
      <Table
        query={query}
        items={query.items}
        keyOf={({ id }) => String(id)}
        columns={[
          { title: t('admin.log.when'), flex: 2, cell: when },
          { title: t('admin.log.who'), flex: 2, cell: who },
          { title: t('admin.log.what'), flex: 3, cell: what },
          { title: t('admin.log.details'), flex: 4, cell: details },
        ]}
        renderCompact={(line) => (
          <Column gap="none">
            <Text variant="label">{what(line)}</Text>
            <Row>{details(line)}</Row>
            <Text variant="caption">{`${when(line)} · ${who(line)}`}</Text>
          </Column>
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('admin.log.empty')}
            message={t('admin.log.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

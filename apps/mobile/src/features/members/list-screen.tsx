import type { Entry } from '@clubmatch/contract/members';
import { entryFilters } from '@clubmatch/domain/entry-filters';
import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/ui/avatar';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { EmptyState } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { useMemberExport } from '../imports/export-members';
import { EntryBadges, openEntry, personOf } from './entry';
import { EntrySheet } from './entry-sheet';
import { useEntries } from './queries';

export function MemberListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState(
    entryFilters.find((name) => name === params.filter) ?? 'all',
  );
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const query = useEntries({ search: search.slice(0, MAX_NAME_LENGTH), filter });
  const exporting = useMemberExport();
  const filters = entryFilters.map((value) => ({ value, label: t(`members.filters.${value}`) }));
  const showAll = () => {
    setSearch('');
    setFilter('all');
  };

  return (
    <Screen
      wide
      scroll={false}
      title={t('admin.pages.members')}
      back="/admin"
      action={<Chip icon={Plus} label={t('members.list.add')} onPress={() => setAdding(true)} />}
      header={
        <Column gap="xs">
          <SearchField label={t('members.list.search')} value={search} onChangeText={setSearch} />
          <Row wrap gap="xs" style={{ rowGap: 0 }}>
            <Select
              chip
              label={t('members.list.show')}
              options={filters}
              value={filter}
              onChange={setFilter}
            />
            <Chip
              icon={Upload}
              label={t('members.list.import')}
              onPress={() => router.push('/admin/import/members')}
            />
            <Chip icon={Download} {...exporting} />
          </Row>
        </Column>
      }
    >
      <Table
        query={query}
        items={query.items}
        keyOf={({ federationNo }) => federationNo}
        onPress={openEntry}
        columns={[
          { title: t('members.entry.name'), flex: 3, cell: ({ fullName }) => fullName },
          { title: t('members.federationNo'), flex: 1.5, cell: ({ federationNo }) => federationNo },
          { title: t('accounts.email'), flex: 3, cell: ({ email }) => email },
          {
            title: t('members.list.status'),
            flex: 3,
            cell: (entry) => <EntryBadges entry={entry} />,
          },
        ]}
        renderCompact={(entry) => <CompactEntry entry={entry} />}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t('members.list.nobody')}
            action={{ label: t('members.list.showAll'), onPress: showAll }}
          />
        }
      />
      {adding && <EntrySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function CompactEntry({ entry }: { entry: Entry }) {
  return (
    <Row gap="md">
      <Avatar person={personOf(entry)} size={40} />
      <Column gap="xs" grow>
        <Text variant="label">{entry.fullName}</Text>
        <Row>
          <Text variant="caption">{entry.federationNo}</Text>
          <EntryBadges entry={entry} />
        </Row>
      </Column>
    </Row>
  );
}

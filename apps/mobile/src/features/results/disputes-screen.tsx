import type { Report, Result } from '@clubmatch/contract/results';
import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { scoreLine, winnerOf } from '@clubmatch/domain/scores';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { MatchHeading } from './match-heading';
import { useConfirmedResults, useDisputes, useUphold } from './queries';
import { Versions } from './versions';
import { VoidButton } from './void-button';

const lists = ['open', 'confirmed'] as const;

export function DisputesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [list, setList] = useState<(typeof lists)[number]>('open');
  return (
    <Screen
      title={t('results.admin.title')}
      back="/admin"
      scroll={false}
      header={
        <>
          <Segmented
            label={t('results.admin.title')}
            options={lists.map((value) => ({ value, label: t(`results.admin.${value}`) }))}
            value={list}
            onChange={setList}
          />
          {list === 'confirmed' && (
            <SearchField
              maxLength={MAX_NAME_LENGTH}
              label={t('results.admin.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
        </>
      }
    >
      {list === 'open' ? <OpenDisputes /> : <ConfirmedResults search={search.trim()} />}
    </Screen>
  );
}

function OpenDisputes() {
  const { t } = useTranslation();
  const disputes = useDisputes();
  return (
    <List
      query={disputes}
      items={disputes.items}
      keyOf={({ match }) => match.id}
      renderItem={({ mayRule, ...result }) => (
        <Card>
          <MatchHeading match={result.match} />
          <Versions
            result={result}
            under={(report) => mayRule && <UpholdButton result={result} report={report} />}
          />
          {result.status !== 'disputed' && (
            <Text variant="caption">{t('results.admin.corrected')}</Text>
          )}
          <VoidButton matchId={result.match.id} mayRule={mayRule} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={Handshake}
          title={t('results.admin.none')}
          message={t('results.admin.noneHint')}
        />
      }
    />
  );
}

function UpholdButton({ result, report }: { result: Result; report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const upholding = useUphold();
  const label = t('results.admin.upholdOf', {
    name: format.namesAmong(result.match.players)(report.by),
    score:
      scoreLine(report.score, winnerOf(report.score) ?? 'a') ||
      t(`results.ending.${report.score.ending}`),
  });
  async function ask() {
    const message = t('results.admin.upholdHint');
    if (!(await confirm({ title: label, message, confirmLabel: t('results.admin.uphold') })))
      return;
    const ruling = { id: result.match.id, reportId: report.id };
    await upholding.attempt(ruling, () => toast(t('results.state.confirmed')));
  }
  return (
    <Button
      variant="secondary"
      label={label}
      busy={upholding.busy}
      disabled={upholding.blocked}
      onPress={ask}
    />
  );
}

function ConfirmedResults({ search }: { search: string }) {
  const { t } = useTranslation();
  const results = useConfirmedResults(search);
  return (
    <List
      query={results}
      items={results.items}
      keyOf={({ match }) => match.id}
      renderItem={({ mayRule, ...result }) => (
        <Card gap="xs">
          <MatchHeading match={result.match} />
          <Versions result={result} />
          <VoidButton matchId={result.match.id} mayRule={mayRule} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={Handshake}
          title={search ? t('results.admin.noMatch', { search }) : t('feed.empty')}
        />
      }
    />
  );
}

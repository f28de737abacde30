import type { Report, Result } from '@clubmatch/contract/results';
import { useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeed } from '@/features/feed/queries';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { MatchHeading } from './match-heading';
import { useDisputes, useUphold } from './queries';
import { Scoreboard } from './scoreboard';
import { Versions } from './versions';
import { VoidButton } from './void-button';

const lists = ['open', 'confirmed'] as const;

/** With `member` in its address it opens on that member's confirmed results. */
export function DisputesScreen() {
  const { t } = useTranslation();
  const { member } = useLocalSearchParams<{ member?: string }>();
  const [list, setList] = useState<(typeof lists)[number]>(member ? 'confirmed' : 'open');
  return (
    <Screen
      title={t('results.admin.title')}
      back="/admin"
      scroll={false}
      header={
        <Segmented
          label={t('results.admin.title')}
          options={lists.map((value) => ({ value, label: t(`results.admin.${value}`) }))}
          value={list}
          onChange={setList}
        />
      }
    >
      {list === 'open' ? <OpenDisputes /> : <ConfirmedResults memberId={member} />}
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
          {mayRule ? (
            <VoidButton matchId={result.match.id} />
          ) : (
            <Banner tone="neutral" message={t('refusals.result_own_match')} />
          )}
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
  const label = t('results.admin.upholdOf', { name: format.firstName(report.by) });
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

function ConfirmedResults({ memberId }: { memberId: string | undefined }) {
  const { t } = useTranslation();
  const results = useFeed(memberId);
  return (
    <List
      query={results}
      items={results.items}
      keyOf={({ match }) => match.id}
      header={!memberId && <Text variant="caption">{t('results.admin.confirmedHint')}</Text>}
      renderItem={({ match, score }) => (
        <Card gap="xs">
          <MatchHeading match={match} />
          <Scoreboard match={match} score={score} />
          <Row justify="flex-end">
            <VoidButton matchId={match.id} />
          </Row>
        </Card>
      )}
      empty={<EmptyState icon={Handshake} title={t('feed.empty')} />}
    />
  );
}

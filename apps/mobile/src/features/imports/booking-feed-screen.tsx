import { FeedForm, type BookingFeed } from '@clubmatch/contract/imports';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FormFailure, FormText, useSchemaForm } from '@/ui/form';
import { ListRow } from '@/ui/list-row';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { CourtMapping } from './court-mapping';
import { ProblemList } from './problem-list';
import { useProblemWords } from './problem-words';
import { useBookingFeed, useSetFeed, useSyncFeed } from './queries';
import { RemoveSource } from './remove-source';

type Feed = NonNullable<BookingFeed['feed']>;

export function BookingFeedScreen() {
  const { t } = useTranslation();
  const query = useBookingFeed();
  return (
    <Screen title={t('imports.feed.title')} back="/admin/bookings" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ feed, courts }) => (
          <>
            {feed && <Outcome feed={feed} courts={courts} />}
            <Address key={feed?.url} url={feed?.url} />
            {feed && <RemoveSource source="feed" />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Outcome({ feed, courts }: Pick<BookingFeed, 'courts'> & { feed: Feed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useProblemWords();
  const sync = useSyncFeed();
  const { failure, syncedAt, triedAt } = feed;
  const hasGaps = feed.problems.count > 0 || feed.names.some(({ courtIds }) => !courtIds);
  const status = failure ? 'failed' : hasGaps ? 'partly' : 'working';
  const tone = ({ failed: 'danger', partly: 'caution', working: 'good' } as const)[status];

  async function confirmEmpty() {
    const sure = await confirm({
      title: t('imports.feed.confirmEmptyTitle'),
      message: t('imports.feed.confirmEmptyHint'),
      confirmLabel: t('imports.feed.showFree'),
      danger: true,
    });
    if (sure) await sync.attempt({ confirmEmpty: true });
  }

  return (
    <>
      <Card gap="md">
        <ListRow
          prominent
          title={
            syncedAt
              ? t('imports.feed.synced', { when: format.recent(syncedAt) })
              : t('imports.feed.never')
          }
          subtitle={syncedAt ? t('imports.bookingCount', { count: feed.bookings }) : undefined}
          trailing={triedAt && <Badge tone={tone} label={t(`imports.feed.${status}`)} />}
        />
        {failure && triedAt && (
          <>
            <Banner
              tone="danger"
              message={t('imports.feed.failure', {
                when: format.recent(triedAt),
                reason:
                  failure.code === 'format_unsupported'
                    ? t('imports.feed.notAFeed')
                    : words(failure),
              })}
            />
            {syncedAt && <Text variant="caption">{t('imports.feed.keeps')}</Text>}
          </>
        )}
        <OfflineNote action={sync} />
        <Button
          icon={RefreshCw}
          label={t('imports.feed.sync')}
          busy={sync.busy}
          disabled={sync.blocked}
          onPress={() => sync.attempt({})}
        />
        {failure?.code === 'feed_empty' && (
          <Button
            variant="secondary"
            label={t('imports.feed.confirmEmpty')}
            disabled={sync.blocked || sync.busy}
            onPress={confirmEmpty}
          />
        )}
      </Card>
      <CourtMapping
        names={feed.names}
        courts={courts}
        onMap={(entry) => sync.attempt({ mapping: [entry] })}
      />
      <ProblemList problems={feed.problems} />
    </>
  );
}

function Address({ url }: { url: string | undefined }) {
  const { t } = useTranslation();
  const action = useSetFeed();
  const form = useSchemaForm(() => FeedForm, { url: url ?? '' });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Card gap="md">
      {!url && <Text color="muted">{t('imports.feed.explain')}</Text>}
      <FormText
        form={form}
        name="url"
        kind="url"
        label={t('imports.feed.address')}
        hint={t('imports.feed.addressHint')}
      />
      <FormFailure form={form} />
      {!url && <OfflineNote action={action} />}
      <Button
        variant={url ? 'secondary' : 'primary'}
        label={t('imports.feed.save')}
        busy={form.busy}
        disabled={action.blocked}
        onPress={form.submit((values) => action.run(values).then(() => form.reset(values)))}
      />
    </Card>
  );
}

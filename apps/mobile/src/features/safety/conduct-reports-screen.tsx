import type { ConductReport } from '@clubmatch/contract/safety';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column, Divider, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { useReports, useSettleReport } from './queries';
import { Quote } from './quote';

export function ConductReportsScreen() {
  const { t } = useTranslation();
  const query = useReports();
  const count = query.data?.total ?? 0;
  return (
    <Screen title={t('admin.pages.reports')} back="/admin" scroll={false}>
      <List
        query={query}
        items={query.items}
        keyOf={({ id }) => id}
        header={count > 0 && <Section title={t('safety.queue.open', { count })} />}
        renderItem={(report) => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.queue.none')}
            message={t('safety.queue.noneHint')}
          />
        }
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: ConductReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, kind, reason, note, quote, reporter, reported, entry } = report;
  const by = t('safety.queue.by', { name: format.name(reporter), when: format.recent(at) });
  return (
    <Card gap="md">
      <ListRow
        prominent
        leading={
          <Avatar
            person={{ ...reported, name: entry.fullName }}
            size={kind === 'member' && reported.photoId ? 96 : 44}
          />
        }
        title={entry.fullName}
        subtitle={entry.federationNo}
        onPress={() => router.push(`/admin/members/${entry.federationNo}`)}
      />
      <Row wrap gap="xs">
        <Badge tone="caution" label={t(`safety.reasons.${reason}`)} />
        {entry.suspended && <Badge tone="danger" label={t('members.status.suspended')} />}
        {reported.name === null && <Badge label={t('app.formerMember')} />}
      </Row>
      <Quote source={t(`safety.queue.quoted.${kind}`)} text={quote} />
      <Column gap="none">
        <Text variant="caption">{by}</Text>
        {note ? <Text selectable>{note}</Text> : null}
      </Column>
      <Divider />
      <Outcome report={report} />
    </Card>
  );
}

function Outcome({ report: { id, kind, reported, entry } }: { report: ConductReport }) {
  const { t } = useTranslation();
  const me = useMe();
  const settle = useSettleReport();
  const [remove, setRemove] = useState(false);
  const [ticked, setTicked] = useState(false);
  const maySuspend = !entry.suspended && reported.id !== me.id;
  const suspend = ticked && maySuspend;
  const acts = remove || suspend;
  const label = t(acts ? 'safety.queue.actAndClose' : 'safety.queue.close');

  async function close() {
    const effects = [
      remove && t('safety.queue.removeEffect'),
      suspend && t('members.acts.suspend.effect'),
      suspend && entry.isAdmin && t('members.acts.endsRole'),
      t('safety.queue.closeEffect'),
    ];
    const sure = await confirm({
      title: t('safety.queue.question', { name: entry.fullName }),
      message: effects.filter(Boolean).join(' '),
      confirmLabel: label,
      danger: acts,
    });
    if (sure)
      await settle.attempt({ id, remove, suspend }, () => toast(t('admin.actions.report_closed')));
  }

  return (
    <>
      <Column gap="none">
        <Checkbox label={t(`safety.queue.remove.${kind}`)} value={remove} onChange={setRemove} />
        {maySuspend && (
          <Checkbox label={t('safety.queue.suspend')} value={suspend} onChange={setTicked} />
        )}
      </Column>
      <Button
        variant={acts ? 'primary' : 'secondary'}
        label={label}
        busy={settle.busy}
        disabled={settle.blocked}
        onPress={close}
      />
    </>
  );
}

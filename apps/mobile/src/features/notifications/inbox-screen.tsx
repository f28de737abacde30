import type { Notice } from '@clubmatch/contract/notifications';
import { router, useIsFocused } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { openNotice } from './open-notice';
import { useInbox, useUnreadNotices } from './queries';
import { useMarkSeen } from './seen';

/** Opening the inbox reads all of it. What was new keeps its mark for the rest of the visit. */
function useNewThisVisit(isShown: boolean) {
  const unread = useUnreadNotices().data?.items ?? [];
  const [ids, setIds] = useState<string[]>([]);
  const added = unread.map(({ id }) => id).filter((id) => !ids.includes(id));
  if (added.length > 0) setIds([...ids, ...added]);
  useMarkSeen(() => isShown);
  return ids;
}

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const newIds = useNewThisVisit(useIsFocused() && inbox.items !== undefined && !inbox.error);
  return (
    <Screen
      title={t('notifications.inbox.title')}
      back="/agenda"
      scroll={false}
      action={
        <IconButton
          icon={Settings}
          label={t('notifications.inbox.settings')}
          onPress={() => router.push('/notifications')}
        />
      }
    >
      <List
        query={inbox}
        items={inbox.items}
        gap="sm"
        keyOf={({ id }) => id}
        renderItem={(notice) => <NoticeCard notice={notice} isNew={newIds.includes(notice.id)} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('notifications.inbox.emptyTitle')}
            message={t('notifications.inbox.emptyMessage')}
            action={{
              label: t('notifications.inbox.toAgenda'),
              onPress: () => router.dismissTo('/agenda'),
            }}
          />
        }
      />
    </Screen>
  );
}

function NoticeCard({ notice, isNew }: { notice: Notice; isNew: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, path, at } = notice;
  return (
    <Card gap="xs" onPress={() => openNotice(path)}>
      <Row wrap>
        <Text variant="label" grow>
          {title}
        </Text>
        {isNew && <Badge tone="accent" label={t('notifications.inbox.new')} />}
        <Text variant="caption">{format.timeOrDay(at)}</Text>
      </Row>
      <Text color={isNew ? 'text' : 'muted'}>{body}</Text>
    </Card>
  );
}

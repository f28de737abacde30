/** What the Agenda shows of the inbox. */
import { isSoon } from '@clubmatch/domain/notices';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { openNotice } from './open-notice';
import { useMarkRead, useUnreadNotices } from './queries';

export function InboxButton() {
  const { t } = useTranslation();
  return (
    <Chip
      icon={Inbox}
      label={t('notifications.inbox.title')}
      count={useUnreadNotices().data?.items.length}
      onPress={() => router.push('/inbox')}
    />
  );
}

/** The end of a plan that was soon to start stays on top until the member has seen it. */
export function EndedPlans() {
  const { t } = useTranslation();
  const now = useNow();
  const colors = useColors();
  const markRead = useMarkRead();
  const ended = useUnreadNotices().data?.endedPlans ?? [];
  const surface = { backgroundColor: colors.cautionFill, borderColor: colors.cautionFill };
  return ended
    .filter(({ start }) => start && isSoon(Date.parse(start), now))
    .map(({ id, title, body, path }) => (
      <Card key={id} style={surface}>
        <Row role="status">
          <Icon glyph={CalendarX} color="caution" />
          <Text variant="heading" color="caution" grow>
            {title}
          </Text>
        </Row>
        <Text>{body}</Text>
        <ButtonRow>
          <Button
            grow
            variant="secondary"
            label={t('notifications.inbox.view')}
            onPress={() => openNotice(path)}
          />
          <Button
            grow
            variant="secondary"
            label={t('notifications.inbox.seen')}
            disabled={markRead.blocked}
            onPress={() => markRead.attempt({ ids: [id] })}
          />
        </ButtonRow>
      </Card>
    ));
}

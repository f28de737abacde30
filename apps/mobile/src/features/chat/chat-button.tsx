import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Count } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useConversation, useUnread } from './queries';
import { useConversationWords } from './wording';

export const openChat = (threadId: string) => router.navigate(`/chat/${threadId}`);

export function ChatButton({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.chat')}
      count={useUnread(threadId)}
      onPress={() => openChat(threadId)}
    />
  );
}

/** Opens the list of conversations. */
export function ChatsButton() {
  const { t } = useTranslation();
  return (
    <Chip
      icon={MessagesSquare}
      label={t('chat.title')}
      count={useUnread()}
      onPress={() => router.push('/chats')}
    />
  );
}

/** A thread's last message, on the screen of what it is about. */
export function ChatRow({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const words = useConversationWords();
  const { data } = useConversation(threadId);
  return (
    <Card onPress={() => openChat(threadId)}>
      <Row gap="md">
        <Icon glyph={MessageCircle} />
        <Column gap="none" grow>
          <Text variant="label">{t('chat.chat')}</Text>
          <Text variant="caption" numberOfLines={2}>
            {data ? words.lastMessage(data) : ' '}
          </Text>
        </Column>
        <Count value={data?.unread ?? 0} />
      </Row>
    </Card>
  );
}

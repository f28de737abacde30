import type { Conversation } from '@clubmatch/contract/chat';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Count } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/theme';
import { openChat } from './chat-button';
import { FaceCluster } from './face-cluster';
import { useConversation, useConversations, useThreadsWithUnsent } from './queries';
import { useConversationWords } from './wording';

export function ChatsScreen() {
  const { t } = useTranslation();
  const conversations = useConversations();
  const withUnsent = useThreadsWithUnsent();
  const listed = new Map(conversations.items?.map((one) => [one.id, one]));
  return (
    <Screen title={t('chat.title')} back="/agenda" scroll={false}>
      <List
        query={conversations}
        items={[...new Set([...withUnsent, ...listed.keys()])]}
        gap="sm"
        keyOf={(id) => id}
        renderItem={(id) => {
          const conversation = listed.get(id);
          return conversation ? (
            <ConversationCard conversation={conversation} />
          ) : (
            <UnlistedCard id={id} />
          );
        }}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('chat.none')}
            message={t('chat.noneHint')}
            action={{ label: t('chat.findAGame'), onPress: () => router.dismissTo('/find') }}
          />
        }
      />
    </Screen>
  );
}

/** The server lists a thread once it has a message, and the first may still wait on this device. */
function UnlistedCard({ id }: { id: string }) {
  const conversation = useConversation(id).data;
  return conversation ? <ConversationCard conversation={conversation} /> : null;
}

function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useConversationWords();
  const cramped = useIsCramped();
  const { id, about, others, last, unread } = conversation;

  return (
    <Card onPress={() => openChat(id)}>
      <Row gap="md">
        {!cramped && <FaceCluster people={others} />}
        <Column gap="none" grow>
          <Row>
            <Text variant="heading" numberOfLines={1} grow>
              {words.names(conversation)}
            </Text>
            {last && <Text variant="caption">{format.timeOrDay(last.sentAt)}</Text>}
          </Row>
          <Text variant="caption">
            {about.sport && `${t(`sport.${about.sport}`)} · `}
            {words.subject(conversation)}
          </Text>
          <Row>
            <Text
              variant="label"
              weight={unread > 0 ? 'semibold' : 'regular'}
              color={unread > 0 ? 'text' : 'muted'}
              numberOfLines={1}
              grow
            >
              {words.lastMessage(conversation)}
            </Text>
            {unread > 0 && (
              <View role="img" aria-label={t('chat.unread', { count: unread })}>
                <Count value={unread} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

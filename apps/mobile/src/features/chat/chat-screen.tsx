import type { Message } from '@clubmatch/contract/chat';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinal } from '@/client/failure';
import { goBack } from '@/ui/back';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SafetyButton, SafetyMenu } from '../safety/safety-menu';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useConversation } from './queries';
import { SubjectCard } from './subject-card';
import { useThread } from './use-thread';
import { useConversationWords } from './wording';

export function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}

function ThreadScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const words = useConversationWords();
  const { data: conversation } = useConversation(id);
  const [isAtEnd, setAtEnd] = useState(true);
  const { thread, ...state } = useThread(id, isAtEnd);
  const isRefused = isFinal(state.error);
  const others = conversation?.others ?? [];
  const members = others.filter(({ name }) => name !== null);
  const [chosen, choose] = useState<Message>();
  const sender = others.find((other) => other.id === chosen?.senderId);
  // A block hides a thread, unless it is the lasting chat of a group or an evening.
  const leave = () => conversation?.about.title === undefined && goBack();

  return (
    <Screen
      title={conversation ? words.subject(conversation) : t('chat.chat')}
      back="/chats"
      action={
        members.length > 0 && (
          <SafetyButton people={members} hint={t('chat.reportHint')} onBlocked={leave} />
        )
      }
      scroll={false}
      header={conversation && <SubjectCard conversation={conversation} />}
      footer={
        conversation?.closed ? (
          <Text color="muted">{t('refusals.direct_messages_off')}</Text>
        ) : (
          !isRefused && <Composer threadId={id} thread={thread} />
        )
      }
    >
      <MessageList
        threadId={id}
        thread={thread}
        state={state}
        others={others}
        isAtEnd={isAtEnd}
        onScrolled={setAtEnd}
        onChoose={choose}
      />
      {sender && chosen?.body ? (
        <SafetyMenu
          people={[sender]}
          subject={{ kind: 'message', id: chosen.id, body: chosen.body }}
          onBlocked={leave}
          onClose={() => choose(undefined)}
        />
      ) : null}
    </Screen>
  );
}

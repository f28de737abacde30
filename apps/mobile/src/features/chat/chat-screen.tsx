import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isFinal } from '@/client/failure';
import { Screen } from '@/ui/screen';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useConversation, useThread } from './queries';
import { SubjectCard } from './subject-card';
import { useConversationWords } from './wording';

export function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}

function ThreadScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const words = useConversationWords();
  const { data: conversation } = useConversation(id);
  const { thread, ...state } = useThread(id);
  const isRefused = isFinal(state.error);

  return (
    <Screen
      title={conversation ? words.subject(conversation) : t('chat.chat')}
      back="/chats"
      scroll={false}
      header={conversation && <SubjectCard conversation={conversation} />}
      footer={!isRefused && <Composer threadId={id} thread={thread} />}
    >
      <MessageList
        threadId={id}
        thread={thread}
        state={state}
        others={conversation?.others ?? []}
      />
    </Screen>
  );
}

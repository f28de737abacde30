import type { Conversation } from '@clubmatch/contract/chat';
import { useTranslation } from 'react-i18next';
import { useQueued } from '@/client/outbox';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';

/** The words for a conversation, wherever it shows. */
export function useConversationWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const queued = useQueued('chat.send');
  return {
    names: ({ about, others }: Conversation) =>
      about.title ??
      format.list(others.map(others.length > 1 ? format.namesAmong(others) : format.name)),

    subject: ({ about }: Conversation) =>
      about.startsAt ? format.moment(about.startsAt) : t(`chat.about.${about.kind}`),

    lastMessage({ id, last, others }: Conversation) {
      const unsent = queued.filter(({ input }) => input.threadId === id).at(-1);
      if (unsent) {
        const body = unsent.input.body.replace(/\s+/g, ' ');
        return `${t(unsent.refusal ? 'chat.last.refused' : 'chat.last.waiting')}: ${body}`;
      }
      if (!last) return t('chat.empty');
      const body = last.body?.replace(/\s+/g, ' ') ?? t('chat.erased');
      if (last.senderId === me.id) return `${t('app.you')}: ${body}`;
      const sender = others.length > 1 && others.find((other) => other.id === last.senderId);
      return sender ? `${format.namesAmong(others)(sender)}: ${body}` : body;
    },
  };
}

import type { Message } from '@clubmatch/contract/chat';
import type { Person } from '@clubmatch/contract/fields';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { useBusy } from '@/client/action';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { useScreenFrame } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { StoredMessage, UnsentMessage } from './bubbles';
import { toLines, type Line } from './lines';
import { useUnsent } from './queries';
import type { Thread } from './thread';
import type { ThreadState } from './thread-state';

type Props = {
  threadId: string;
  thread: Thread;
  state: ThreadState;
  others: Person[];
  isAtEnd: boolean;
  onScrolled: (isAtEnd: boolean) => void;
  onChoose: (message: Message) => void;
};

/** This near the end, as a share of its height, the list follows a new message by itself. */
const NEAR_END = 0.1;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END);

export function MessageList(props: Props) {
  const { threadId, thread, state, others, isAtEnd, onScrolled, onChoose } = props;
  const { messages, reads, typing, error } = state;
  const { t } = useTranslation();
  const format = useFormat();
  const { column } = useScreenFrame();
  const memberId = useMe().id;
  const unsent = useUnsent(threadId);
  const lines = useMemo(
    () => toLines(messages ?? [], unsent, memberId),
    [messages, unsent, memberId],
  );

  // Sending a message scrolls to the end, also when the member had scrolled up.
  const list = useRef<LegendListRef>(null);
  const newest = unsent.at(-1)?.id;
  useEffect(() => {
    if (newest) void list.current?.scrollToEnd({ animated: false });
  }, [newest]);

  const unread = (messages ?? []).filter(
    ({ seq, senderId, hidden }) => seq > (reads[memberId] ?? 0) && senderId !== memberId && !hidden,
  ).length;

  // After a failure the button stays, and is the retry.
  const earlier = useBusy();
  const hasEarlier = (messages?.[0]?.seq ?? 1) > 1;
  const loadEarlier = () => {
    if (hasEarlier && !earlier.busy) earlier.during(() => thread.loadEarlier()).catch(() => {});
  };

  const typists = others.filter(({ id }) => typing.includes(id)).map(format.namesAmong(others));
  const typingNote = (
    <View style={[column, { paddingBottom: space.xs }]}>
      <Text variant="caption" aria-live="polite">
        {typists.length > 0
          ? t('chat.typing', { count: typists.length, names: format.list(typists) })
          : ' '}
      </Text>
    </View>
  );

  const renderItem = ({ item }: { item: Line }) => (
    <View style={column}>
      {'unsent' in item ? (
        <UnsentMessage entry={item.unsent} />
      ) : (
        <StoredMessage line={item} others={others} reads={reads} onChoose={onChoose} />
      )}
    </View>
  );

  if (lines.length === 0)
    return (
      <>
        <View style={[column, { flex: 1, paddingTop: space.xs, overflow: 'hidden' }]}>
          <Loaded query={{ data: messages, error, refresh: thread.refresh }}>
            {() => (
              <EmptyState
                icon={MessageCircle}
                title={t('chat.empty')}
                message={t('chat.emptyHint')}
              />
            )}
          </Loaded>
        </View>
        {typingNote}
      </>
    );

  return (
    <>
      <LegendList
        ref={list}
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={lines}
        extraData={renderItem}
        keyExtractor={({ key }) => key}
        renderItem={renderItem}
        recycleItems={false}
        estimatedItemSize={64}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainScrollAtEndThreshold={NEAR_END}
        onScroll={({ nativeEvent }) => onScrolled(isNearEnd(nativeEvent))}
        maintainVisibleContentPosition
        onStartReached={loadEarlier}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        ListHeaderComponent={
          hasEarlier ? (
            <Button
              variant="plain"
              label={t('chat.earlier')}
              busy={earlier.busy}
              onPress={loadEarlier}
            />
          ) : null
        }
      />
      {!isAtEnd && unread > 0 && (
        <Chip
          icon={ArrowDown}
          label={t('chat.unread', { count: unread })}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={{ position: 'absolute', bottom: space.xl, alignSelf: 'center' }}
        />
      )}
      {typingNote}
    </>
  );
}

import { MAX_MESSAGE_LENGTH } from '@clubmatch/domain/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { unshownFailures } from '@/client/action';
import { newId } from '@/client/new-id';
import { useMe } from '@/client/session';
import { askPermissionOnce } from '@/features/notifications/permission';
import { IconButton } from '@/ui/button';
import { useInputStyle } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors, useIsWide } from '@/ui/theme';
import { readDraft, useDraft, writeDraft } from './drafts';
import type { Thread } from './thread';

export function Composer({ threadId, thread }: { threadId: string; thread: Thread }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  const input = useRef<TextInput>(null);
  const draftKey = `${useMe().id} ${threadId}`;
  const draft = useDraft(draftKey);
  const body = draft.trim();
  const excess = body.length - MAX_MESSAGE_LENGTH;
  const error = excess > 0 ? t('chat.tooLong', { count: excess }) : undefined;
  const { box, text } = useInputStyle(error);
  const write = (next: string) => writeDraft(draftKey, next);

  function send() {
    // A second tap can come before the field is drawn empty.
    if (!body || error || !readDraft(draftKey)) return;
    write('');
    input.current?.focus();
    askPermissionOnce();
    thread.send(newId(), body).catch((failure: unknown) => {
      write(body + readDraft(draftKey));
      unshownFailures.emit(failure);
    });
  }

  /** At a laptop Enter sends, and Shift with Enter starts a new line. */
  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== 'web' || !isWide || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {error && (
        <Text role="alert" variant="tag" color="danger">
          {error}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          ref={input}
          multiline
          {...Platform.select({ web: { rows: 1 } })}
          aria-label={t('chat.message')}
          aria-invalid={Boolean(error)}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={(next) => {
            write(next);
            if (next.trim()) thread.typing();
          }}
          onKeyPress={onKeyPress}
          style={[box, text, pill, growing]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('chat.send')}
          disabled={Boolean(error)}
          onPress={send}
          style={{ width: 48, height: 48 }}
        />
      </Row>
    </>
  );
}

const pill = {
  flex: 1,
  maxHeight: 136,
  borderRadius: 24,
  paddingHorizontal: 16,
  paddingVertical: 12,
  lineHeight: 22,
};

// A phone's field grows with its text by itself.
const growing = Platform.select<object>({ web: { fieldSizing: 'content' } });

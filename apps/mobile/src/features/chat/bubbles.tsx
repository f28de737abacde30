import type { Message } from '@clubmatch/contract/chat';
import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/client/connection';
import { outbox, type QueuedWrite } from '@/client/outbox';
import { useMe } from '@/client/session';
import { describeRefusal } from '@/i18n/failures';
import { capitalize, useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, space, useColors, type ColorName } from '@/ui/theme';
import type { Line } from './lines';
import type { ThreadState } from './thread-state';

const looks = {
  theirs: { fill: 'card', text: 'text' },
  mine: { fill: 'primary', text: 'onPrimary' },
  erased: { fill: 'line', text: 'muted' },
  refused: { fill: 'dangerFill', text: 'danger' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

type BubbleProps = {
  look: keyof typeof looks;
  body: string;
  faded?: boolean;
  onPress?: () => void;
};

function Bubble({ look, body, faded, onPress }: BubbleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, text } = looks[look];
  const style = [styles.bubble, { backgroundColor: colors[fill] }, faded && styles.faded];
  if (onPress) {
    return (
      <Press accessibilityHint={t('safety.menu')} onPress={onPress} style={style}>
        <Text color={text}>{body}</Text>
      </Press>
    );
  }
  return (
    <View style={style}>
      <Text selectable color={text}>
        {body}
      </Text>
    </View>
  );
}

type StoredProps = {
  line: Extract<Line, { message: unknown }>;
  others: Person[];
  reads: ThreadState['reads'];
  /** Opens the menu for somebody else's message. */
  onChoose: (message: Message) => void;
};

export function StoredMessage({ line, others, reads, onChoose }: StoredProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { senderId, body, seq, sentAt } = line.message;
  const isMine = senderId === useMe().id;
  const sender = others.length > 1 && line.startsRun && others.find(({ id }) => id === senderId);

  const nameOf = format.namesAmong(others);
  const readers = isMine ? others.filter(({ id }) => (reads[id] ?? 0) >= seq) : [];
  const read =
    readers.length === others.length
      ? t('chat.read')
      : t('chat.readBy', { names: format.list(readers.map(nameOf)) });

  return (
    <Column gap="xs" align={isMine ? 'flex-end' : 'flex-start'} style={styles.line}>
      {line.startsDay && (
        <Text variant="caption" style={styles.day}>
          {capitalize(format.relativeDay(sentAt))}
        </Text>
      )}
      {sender && (
        <Text variant="tag" color="muted" style={styles.note}>
          {nameOf(sender)}
        </Text>
      )}
      <Bubble
        look={body === null ? 'erased' : isMine ? 'mine' : 'theirs'}
        body={body ?? t('chat.erased')}
        onPress={isMine || body === null ? undefined : () => onChoose(line.message)}
      />
      {line.endsRun && (
        <Text variant="caption" style={[styles.note, styles.runEnd]}>
          {readers.length > 0 ? `${format.time(sentAt)} · ${read}` : format.time(sentAt)}
        </Text>
      )}
    </Column>
  );
}

export function UnsentMessage({ entry }: { entry: QueuedWrite<'chat.send'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { refusal, input } = entry;
  return (
    <Column gap="xs" align="flex-end" style={styles.line}>
      <Bubble look={refusal ? 'refused' : 'mine'} body={input.body} faded={!refusal} />
      {refusal ? (
        <>
          <Text role="alert" variant="caption" color="danger" style={styles.note}>
            {t('chat.notSent', { reason: describeRefusal(refusal) })}
          </Text>
          <Row>
            <Button
              variant="plain"
              label={t('app.remove')}
              onPress={() => outbox.discard(entry.id)}
            />
            <Button variant="plain" label={t('app.retry')} onPress={() => outbox.add(entry)} />
          </Row>
        </>
      ) : (
        <Text variant="caption" style={[styles.note, styles.runEnd]}>
          {t(isOnline ? 'chat.sending' : 'offline.queued')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: space.xs },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: radius.card },
  faded: { opacity: 0.75 },
  day: { alignSelf: 'center', paddingVertical: space.sm },
  note: { paddingHorizontal: 6 },
  runEnd: { paddingBottom: space.xs },
});

import type { Group, GroupDate, GroupMate } from '@clubmatch/contract/groups';
import { type GroupAnswer, groupAnswers } from '@clubmatch/domain/groups';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { tones } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE, radius, touchTarget, useColors, useTextScale } from '@/ui/theme';
import { answerLooks, countIn, useSayAnswer } from './answers';

/** The screen's gutters and the card's padding. */
const MARGINS = 62;
const NAME_WIDTH = 84;

const answerIn = ({ answers, status }: GroupDate, id: string) =>
  status === 'off' ? undefined : answers.find((each) => each.id === id)?.answer;

/** The regulars against the coming dates. A tap in the member's own row changes their answer. */
export function AnswerTable({ group: { members, dates } }: { group: Group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [page, setPage] = useState(0);
  const scale = Math.min(useTextScale(), FIXED_TEXT_SCALE);
  const cell = { width: touchTarget * scale };
  const room = Math.min(useWindowDimensions().width, 640) - MARGINS - NAME_WIDTH * scale;
  const perPage = Math.max(1, Math.floor(room / cell.width));
  const first = Math.min(page * perPage, Math.max(0, dates.length - perPage));
  const shown = dates.slice(first, first + perPage);

  const regulars = members.filter(({ role, state }) => role === 'regular' && state === 'joined');
  const rows = [...regulars].sort(
    (one, other) => Number(other.id === me.id) - Number(one.id === me.id),
  );
  const nameOf = format.namesAmong(regulars);
  const used = groupAnswers.filter((answer) =>
    shown.some((date) => rows.some(({ id }) => answerIn(date, id) === answer)),
  );
  const small = { center: true, maxFontSizeMultiplier: FIXED_TEXT_SCALE };

  return (
    <Card gap="xs">
      <Row gap="none" justify="flex-end">
        {shown.map((date) => (
          <Press
            key={date.id}
            aria-label={format.day(date.start)}
            onPress={() => router.push(`/date/${date.id}`)}
            style={[styles.cell, cell]}
          >
            <Text variant="label" color="primary" {...small}>
              {format.dayMonth(date.start).split(' ')[0]}
            </Text>
            <Text variant="caption" {...small}>
              {format.dayMonth(date.start).split(' ')[1]}
            </Text>
          </Press>
        ))}
      </Row>
      <Divider />
      <Column gap="none">
        {rows.map((regular) => (
          <Row key={regular.id} gap="none">
            <Text
              grow
              variant="label"
              weight={regular.id === me.id ? 'extrabold' : 'regular'}
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            >
              {regular.id === me.id ? t('app.you') : nameOf(regular)}
            </Text>
            {shown.map((date) => (
              <Cell key={date.id} date={date} regular={regular} width={cell.width} />
            ))}
          </Row>
        ))}
      </Column>
      <Divider />
      <Row gap="none">
        <Text grow variant="caption">
          {t('groups.table.in')}
        </Text>
        {shown.map((date) => (
          <Text
            key={date.id}
            variant="tag"
            color={date.status !== 'off' && countIn(date) < date.places ? 'caution' : 'muted'}
            {...small}
            style={cell}
          >
            {date.status === 'off' ? '–' : `${countIn(date)}/${date.places}`}
          </Text>
        ))}
      </Row>
      <Row gap="none">
        <Row wrap grow>
          {used.map((answer) => (
            <Row key={answer} gap="xs">
              <Icon
                glyph={answerLooks[answer].glyph}
                size={14}
                color={tones[answerLooks[answer].tone].text}
              />
              <Text variant="caption">{t(`groups.answer.${answer}`)}</Text>
            </Row>
          ))}
        </Row>
        {first > 0 && (
          <IconButton
            icon={ChevronLeft}
            label={t('groups.table.earlier')}
            onPress={() => setPage(page - 1)}
          />
        )}
        {first + perPage < dates.length && (
          <IconButton
            icon={ChevronRight}
            label={t('groups.table.later')}
            onPress={() => setPage(page + 1)}
          />
        )}
      </Row>
    </Card>
  );
}

function Mark({ answer, own }: { answer: GroupAnswer | undefined; own?: boolean }) {
  const colors = useColors();
  if (!answer) return <Icon glyph={Minus} size={16} color="muted" />;
  const { fill, text } = tones[answerLooks[answer].tone];
  return (
    <View
      style={[
        styles.mark,
        own && [styles.own, { borderColor: colors[text] }],
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon glyph={answerLooks[answer].glyph} size={16} color={text} />
    </View>
  );
}

function Cell({ date, regular, width }: { date: GroupDate; regular: GroupMate; width: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useSayAnswer();
  const isOwn = useMe().id === regular.id;
  const answer = answerIn(date, regular.id);
  const next = (['in', 'out'] as const).find((choice) => isOwn && date.actions.includes(choice));
  const said = answer ? t(`groups.answer.${answer}`) : t('groups.off');
  const label = `${format.name(regular)}, ${format.day(date.start)}: ${said}`;
  if (!next) {
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.cell, styles.theirs, { width }]}
      >
        <Mark answer={answer} />
      </View>
    );
  }
  return (
    <Press
      aria-label={label}
      accessibilityHint={t(`groups.say.${next}`)}
      disabled={action.blocked || action.busy}
      onPress={() => action.say(date, next)}
      style={[styles.cell, { width }]}
    >
      <Mark answer={answer} own />
    </Press>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  theirs: { minHeight: 34 },
  mark: { padding: 5, borderRadius: radius.pill },
  own: { padding: 8, borderWidth: 1.5, borderRadius: radius.badge },
});

import type { Match } from '@clubmatch/contract/matches';
import { daysBetween, weekdayOf } from '@clubmatch/domain/dates';
import { otherSide } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useNow } from '@/client/club-clock';
import { useMe } from '@/client/session';
import { capitalize, useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { ChatButton } from '../chat/chat-button';
import { MatchCourtStatus } from '../courts/court-badge';
import { useDisciplineLine } from '../plans/discipline-line';
import { useMay } from '../plans/use-may';
import { ReportScoreButton } from '../results/score-buttons';
import { NewTimeButton } from './asking-again';
import { OwnBookingQuestion } from './own-booking';
import { useTeamName } from '../plans/team-name';

export function MatchCard({ match, linked }: { match: Match; linked?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bookingUrl } = useMe().club;
  const nameOf = useTeamName();
  const [ours, theirs] = [match.sides[match.mySide], match.sides[otherSide(match.mySide)]];
  const all = [...ours, ...theirs];
  const against = t('matches.against', { ours: nameOf(ours, all), theirs: nameOf(theirs, all) });
  const toCome = Date.parse(match.start) > useNow();
  const discipline = useDisciplineLine()(match);
  const near = Math.abs(daysBetween(format.today(), match.start.slice(0, 10))) <= 1;
  const narrow = useIsNarrow();
  const hours = format.range(match.start, match.minutes);
  // The leaf shows the date, where there is room for one.
  const when = narrow ? format.span(match) : hours;
  const maybeOurs = useMay(match)('recordCourt') && toCome && match.court.maybeOurs;
  return (
    <Card brand={match.status === 'scheduled' && toCome}>
      <Row>
        <Column grow>
          <ListRow
            prominent
            aria-label={`${format.span(match)}, ${discipline}, ${against}`}
            leading={!narrow && <DateLeaf date={match.start.slice(0, 10)} />}
            title={near ? `${capitalize(format.relativeDay(match.start))} · ${hours}` : when}
            subtitle={`${discipline} · ${against}`}
            trailing={null}
            onPress={linked ? () => router.push(`/match/${match.id}`) : undefined}
          />
        </Column>
        {linked && match.threadId && <ChatButton threadId={match.threadId} />}
      </Row>
      {linked && match.status === 'scheduled' && match.droppedOut.length > 0 && (
        <Row>
          <Badge tone="accent" label={t('matches.needsSubstitute')} />
        </Row>
      )}
      {maybeOurs && <OwnBookingQuestion matchId={match.id} court={maybeOurs} />}
      {match.status === 'scheduled' && toCome && !maybeOurs && (
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <MatchCourtStatus match={match} />
          {bookingUrl && match.court.state !== 'booked' && (
            <Button
              variant="plain"
              label={t('matches.book')}
              onPress={() => Linking.openURL(bookingUrl)}
            />
          )}
        </Row>
      )}
      {linked && <NextStep match={match} />}
    </Card>
  );
}

/** A match that was played asks for its score, and one that is off for a new time. */
export function NextStep({ match }: { match: Match }) {
  const may = useMay(match);
  return (
    <>
      {may('offerNewTime') && <NewTimeButton match={match} />}
      <ReportScoreButton match={match} />
    </>
  );
}

function DateLeaf({ date }: { date: string }) {
  const format = useFormat();
  return (
    <Column gap="none" align="center" style={{ minWidth: 44 }}>
      <Text variant="caption">{format.weekdayShort(weekdayOf(date))}</Text>
      <Text variant="display" color="primary">
        {Number(date.slice(8))}
      </Text>
      <Text variant="caption">{format.month(date)}</Text>
    </Column>
  );
}

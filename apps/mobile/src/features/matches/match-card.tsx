import type { Match } from '@clubmatch/contract/matches';
import { otherSide } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useNow } from '@/client/club-clock';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ChatButton } from '../chat/chat-button';
import { MatchCourtStatus } from '../courts/court-badge';
import { ReportAction } from '../results/report-action';
import { useTeamName } from './teams';

export function MatchCard({ match, linked }: { match: Match; linked?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bookingUrl } = useMe().club;
  const nameOf = useTeamName();
  const [ours, theirs] = [match.sides[match.mySide], match.sides[otherSide(match.mySide)]];
  const against = t('matches.against', { ours: nameOf(ours), theirs: nameOf(theirs) });
  const toCome = Date.parse(match.start) > useNow();
  return (
    <Card brand>
      <Row>
        <Column grow>
          <ListRow
            prominent
            title={`${format.day(match.start)} · ${format.range(match.start, match.minutes)}`}
            subtitle={`${format.game(match.sport, match.format)} · ${against}`}
            trailing={null}
            onPress={linked ? () => router.push(`/match/${match.id}`) : undefined}
          />
        </Column>
        {linked && match.threadId && <ChatButton threadId={match.threadId} />}
      </Row>
      {linked && match.droppedOut.length > 0 && (
        <Row>
          <Badge tone="accent" label={t('matches.needsSubstitute')} />
        </Row>
      )}
      {match.status === 'scheduled' && toCome && (
        <Row wrap justify="space-between">
          <MatchCourtStatus court={match.court} />
          {bookingUrl && match.court.state !== 'booked' && (
            <Button
              variant="plain"
              label={t('matches.book')}
              onPress={() => Linking.openURL(bookingUrl)}
            />
          )}
        </Row>
      )}
      {linked && !toCome && <ReportAction match={match} />}
    </Card>
  );
}

import type { Match } from '@clubmatch/contract/matches';
import { otherSide } from '@clubmatch/domain/sports';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { CourtAt } from '../plans/court-at';
import { StartSheet } from '../plans/start-fields';
import { useMay } from '../plans/use-may';
import { useAnswerMove, useProposeMove } from './queries';
import { useTeamName } from '../plans/team-name';

export function MoveProposal({ match }: { match: Match }) {
  const { id, proposal } = match;
  const may = useMay(match);
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useTeamName();
  const answer = useAnswerMove();
  if (!proposal || !may('dropMove')) return null;
  const { start, ours } = proposal;
  const reply = (agree: boolean) => ({
    disabled: answer.blocked || answer.busy,
    onPress: () => answer.attempt({ id, start, agree }),
  });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="caption">
          {format.discipline(match.sport, match.format)} ·{' '}
          {nameOf(match.sides[otherSide(match.mySide)])}
        </Text>
        <CourtAt sport={match.sport} start={start} minutes={match.minutes} matchId={id} />
      </Row>
      <ListRow
        icon={CalendarClock}
        title={t(ours ? 'matches.youSuggested' : 'matches.moveTo', {
          moment: format.moment(start),
        })}
        subtitle={t('matches.stands', { moment: format.moment(match.start) })}
      />
      {!ours && !may('agreeMove') && <Text variant="caption">{t('matches.cannotMove')}</Text>}
      <OfflineNote action={answer} />
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t(ours ? 'challenges.withdraw' : 'matches.keepTime')}
          {...reply(false)}
        />
        {may('agreeMove') && <Button grow label={t('matches.agree')} {...reply(true)} />}
      </ButtonRow>
    </Card>
  );
}

export function MoveRow({ match: { id, sport, start: near, minutes } }: { match: Match }) {
  const { t } = useTranslation();
  const propose = useProposeMove();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={t('matches.move')}
        disabled={propose.blocked}
        onPress={() => setOpen(true)}
      />
      {open && (
        <StartSheet
          title={t('matches.move')}
          confirmLabel={t('matches.suggest')}
          sport={sport}
          minutes={minutes}
          matchId={id}
          near={near}
          busy={propose.busy}
          onPick={(start) => propose.attempt({ id, start }, close)}
          onClose={close}
        />
      )}
    </>
  );
}

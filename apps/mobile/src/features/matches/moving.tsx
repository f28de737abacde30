import type { Match } from '@clubmatch/contract/matches';
import type { Duration } from '@clubmatch/domain/moments';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { StartSheet } from '../find/start-fields';
import { useAnswerMove, useProposeMove } from './queries';

export function MoveProposal({ match: { id, proposal, ...match } }: { match: Match }) {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useAnswerMove();
  if (!proposal) return null;
  const { start, ours } = proposal;
  const reply = (agree: boolean) => ({
    disabled: answer.blocked || answer.busy,
    onPress: () => answer.attempt({ id, start, agree }),
  });
  return (
    <Card>
      <ListRow
        icon={CalendarClock}
        title={t(ours ? 'matches.youSuggested' : 'matches.moveTo', { moment: format.moment(start) })}
        subtitle={t('matches.stands', { moment: format.moment(match.start) })}
      />
      <OfflineNote action={answer} />
      <Row>
        <Button grow variant="secondary" label={t(ours ? 'challenges.withdraw' : 'matches.keepTime')} {...reply(false)} />
        {!ours && <Button grow label={t('matches.agree')} {...reply(true)} />}
      </Row>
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
      <ListRow icon={CalendarClock} title={t('matches.move')} disabled={propose.blocked} onPress={() => setOpen(true)} />
      {open && (
        <StartSheet
          title={t('matches.move')}
          confirmLabel={t('matches.suggest')}
          sport={sport}
          minutes={minutes as Duration}
          near={near}
          busy={propose.busy}
          onPick={(start) => propose.attempt({ id, start }, close)}
          onClose={close}
        />
      )}
    </>
  );
}

import type { Person } from '@clubmatch/contract/fields';
import type { Format, Sport } from '@clubmatch/domain/sports';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Press } from '@/ui/press';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { ClubmatePicker } from '../clubmates/clubmate-picker';
import { EmptySeat } from './empty-seat';
import {
  type Lineup,
  type Occupant,
  asPerson,
  memberIdsIn,
  sidesIn,
  swapSeats,
  withSeat,
} from './lineup';

type Props = { sport: Sport; format: Format; value: Lineup; onChange: (lineup: Lineup) => void };

/** The two teams as seats. A tap on one names somebody for it, or moves or removes who is there. */
export function SeatFields({ sport, format, value: lineup, onChange }: Props) {
  const { t } = useTranslation();
  const words = useFormat();
  const me = useMe();
  const [open, setOpen] = useState<{ seat: number; to: 'pick' | 'change' }>();
  const sides = sidesIn(format);
  const roleOf = (seat: number) =>
    t(sides[seat] === 'a' ? 'games.form.partner' : 'games.form.opponent');
  const people = lineup.map((occupant) => occupant && asPerson(occupant));
  const nameOf = words.namesAmong([me, ...people.flatMap((person) => person ?? [])]);

  /** The picker goes on to the next empty seat, so that a whole game is named in one go. */
  function fill(seat: number, occupant: Occupant) {
    const filled = withSeat(lineup, seat, occupant);
    const next = filled.findIndex((other, index) => !other && index > seat);
    onChange(filled);
    setOpen(next < 0 ? undefined : { seat: next, to: 'pick' });
  }
  function change(changed: Lineup) {
    onChange(changed);
    setOpen(undefined);
  }

  const seatsOn = (side: 'a' | 'b') =>
    people.map(
      (person, seat) =>
        sides[seat] === side && (
          <Press
            key={seat}
            aria-label={`${roleOf(seat)}: ${person ? words.name(person) : t('games.form.emptySeat')}`}
            onPress={() => setOpen({ seat, to: person ? 'change' : 'pick' })}
            style={styles.seat}
          >
            <Seat person={person} label={person ? nameOf(person) : t('app.choose')} />
          </Press>
        ),
    );
  const chosen = open && people[open.seat];
  const swapRow = (seat: number, other: number) => {
    const person = people[other];
    const alone = t(sides[other] === 'a' ? 'games.form.makePartner' : 'games.form.makeOpponent');
    return (
      <ListRow
        key={other}
        icon={ArrowLeftRight}
        title={person ? t('games.form.swapWith', { name: words.name(person) }) : alone}
        onPress={() => change(swapSeats(lineup, seat, other))}
      />
    );
  };

  return (
    <Card>
      <Row align="flex-start" gap="xs">
        <Row grow wrap gap="none" align="flex-start" justify="center">
          <View style={styles.seat}>
            <Seat person={me} label={t('games.form.you')} />
          </View>
          {seatsOn('a')}
        </Row>
        <Text variant="caption" style={styles.versus}>
          {t('matches.versus')}
        </Text>
        <Row grow wrap gap="none" align="flex-start" justify="center">
          {seatsOn('b')}
        </Row>
      </Row>
      {open?.to === 'pick' && (
        <ClubmatePicker
          title={t(sides[open.seat] === 'a' ? 'games.form.pickPartner' : 'games.form.pickOpponent')}
          sport={sport}
          without={memberIdsIn(lineup)}
          onChoose={(member) => fill(open.seat, { member })}
          onGuest={(guest) => fill(open.seat, { guest })}
          onClose={() => setOpen(undefined)}
          footer={
            people.some(Boolean) && (
              <>
                <Text variant="caption">
                  {t('games.form.chosen', {
                    names: words.list(people.flatMap((one) => (one ? nameOf(one) : []))),
                  })}
                </Text>
                <Button
                  variant="secondary"
                  label={t('games.form.done')}
                  onPress={() => setOpen(undefined)}
                />
              </>
            )
          }
        />
      )}
      {open?.to === 'change' && chosen && (
        <Sheet title={words.name(chosen)} onClose={() => setOpen(undefined)}>
          <RowGroup>
            {sides.flatMap((side, other) => {
              const repeatsEmpty =
                !people[other] &&
                sides.findIndex((each, at) => each === side && !people[at]) < other;
              return side === sides[open.seat] || repeatsEmpty ? [] : swapRow(open.seat, other);
            })}
            <ListRow
              icon={UserSearch}
              title={t('games.form.somebodyElse')}
              onPress={() => setOpen({ seat: open.seat, to: 'pick' })}
            />
            <ListRow
              icon={UserMinus}
              title={t('games.form.leaveEmpty')}
              onPress={() => change(withSeat(lineup, open.seat))}
            />
          </RowGroup>
        </Sheet>
      )}
    </Card>
  );
}

function Seat({ person, label }: { person: Person | undefined; label: string }) {
  const { t } = useTranslation();

  return (
    <Column gap="xs" align="center">
      {person ? <Avatar person={person} size={FACE} /> : <EmptySeat size={FACE} />}
      <Text variant="tag" color={person ? 'text' : 'muted'} center>
        {label}
      </Text>
      {person?.guest && <Text variant="caption">{t('clubmates.guest')}</Text>}
    </Column>
  );
}

const FACE = 48;

const styles = StyleSheet.create({
  seat: {
    flexGrow: 1,
    paddingHorizontal: 2,
    minWidth: FACE + 8,
    maxWidth: '100%',
    borderRadius: radius.button,
  },
  versus: { paddingTop: 15 },
});

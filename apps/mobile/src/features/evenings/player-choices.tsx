import type { EveningPage, EveningPlayer } from '@clubmatch/contract/evenings';
import type { Attendance } from '@clubmatch/contract/rounds';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Link from 'lucide-react-native/icons/link';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Switch } from '@/ui/toggles';
import { useAttend, useLeave, useStayTogether } from './queries';
import { isThere } from './stages';
import { useNames } from './words';

type Props = { evening: EveningPage; player: EveningPlayer };

/** An organiser's choices for one player. */
export function PlayerSheet({ onClose, ...props }: Props & { onClose: () => void }) {
  const format = useFormat();
  return (
    <Sheet title={format.name(props.player.person)} onClose={onClose}>
      <PlayerChoices {...props} whose="other" />
    </Sheet>
  );
}

/** A rest, a fixed partner, and leaving: for the member's own place, or for another's. */
export function PlayerChoices({ evening, player, whose }: Props & { whose: 'own' | 'other' }) {
  const { t } = useTranslation();
  const names = useNames(evening);
  const [attend, leave, together] = [useAttend(), useLeave(), useStayTogether()];
  const [pairing, setPairing] = useState(false);
  const { person, state, partnerId, asksForId } = player;
  const who = { id: evening.id, memberId: person.id };
  const others = evening.players.filter((other) => other !== player && isThere(other.state));
  const asker = others.find((other) => other.asksForId === person.id)?.person;
  const disabled = attend.blocked;

  const set = (attendance: Attendance) => attend.attempt({ ...who, attendance });
  const stayWith = (id: string | null) =>
    together.attempt({ ...who, partnerId: id }, () => setPairing(false));
  async function signOff() {
    const words = { title: t(`evenings.${whose}.signOffTitle`), cancelLabel: t('matches.keep') };
    if (await confirm({ ...words, confirmLabel: t(`evenings.${whose}.signOff`), danger: true }))
      await leave.attempt(who);
  }

  if (state === 'left') return null;
  if (!isThere(player.state))
    return (
      <RowGroup>
        <ListRow
          icon={UserMinus}
          title={t(`evenings.${whose}.signOff`)}
          disabled={disabled}
          onPress={signOff}
        />
      </RowGroup>
    );

  return (
    <>
      {asker && !partnerId && (
        <Banner
          tone="good"
          message={t('evenings.asksToStay', { name: names.short(asker.id) })}
          action={{ label: t('evenings.agree'), onPress: () => stayWith(asker.id) }}
        />
      )}
      <OfflineNote action={attend} />
      <RowGroup>
        <Switch
          label={t('evenings.rest')}
          value={state === 'resting'}
          disabled={disabled}
          onChange={(rests) => set(rests ? 'resting' : 'present')}
        />
        <ListRow
          icon={Link}
          title={t('evenings.stayTogether')}
          subtitle={
            partnerId
              ? names.short(partnerId)
              : asksForId
                ? t('evenings.waitsFor', { name: names.short(asksForId) })
                : undefined
          }
          aria-expanded={pairing}
          disabled={disabled}
          onPress={() => setPairing(!pairing)}
        />
        {pairing && (
          <ChipChoice
            label={t('evenings.stayTogether')}
            options={[
              { value: '', label: t('evenings.nobody') },
              ...others.map(({ person: { id } }) => ({ value: id, label: names.short(id) })),
            ]}
            value={partnerId ?? asksForId ?? ''}
            onChange={(id) => stayWith(id || null)}
          />
        )}
        <ListRow
          icon={DoorOpen}
          title={t(`evenings.${whose}.goHome`)}
          trailing={null}
          disabled={disabled}
          onPress={() => set('left')}
        />
      </RowGroup>
    </>
  );
}

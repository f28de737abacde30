import type { Person } from '@clubmatch/contract/fields';
import { MAX_NOTE } from '@clubmatch/domain/challenges';
import { type LevelRange, rangeAround } from '@clubmatch/domain/games';
import type { Duration } from '@clubmatch/domain/moments';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field';
import { useLeaveGuard } from '@/ui/leave-guard';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { DurationChoice } from '../challenges/moment-choice';
import { PartnerChoice } from '../duos/partner-choice';
import { useNewPlan } from '../plans/new-plan';
import { StartFields, useStartChoice } from '../plans/start-fields';
import { askPermissionOnce } from '../notifications/permission';
import { useCreateGame, useGames } from './queries';

const halfLevels = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

export function NewGameScreen() {
  const { t } = useTranslation();
  const words = useFormat();
  const { sport, format } = useLocalSearchParams<{ sport: Sport; format: Format }>();
  const create = useCreateGame();
  const ownLevel = useGames(sport, format).data?.ownLevel;
  const plan = useNewPlan('game');
  const [minutes, setMinutes] = useState<Duration>(90);
  const [chosenRange, setRange] = useState<LevelRange>();
  const [partner, setPartner] = useState<Person>();
  const [note, setNote] = useState('');
  const choice = useStartChoice({ sport, minutes });
  const start = choice.chosen?.start;
  const range = chosenRange ?? rangeAround(ownLevel ?? 3);
  const levels = halfLevels.map((value) => ({ value, label: words.number(value, 1) }));
  useLeaveGuard(note !== '');

  function submit() {
    if (!start) return;
    void askPermissionOnce();
    const partnerId = partner?.id;
    const inviteeIds = partnerId ? [partnerId] : [];
    const game = { sport, format, start, minutes, ...range, note, inviteeIds, partnerId };
    return plan.attempt(
      (id) => create.run({ ...game, id }),
      () => router.replace(`/game/${plan.id}`),
    );
  }

  return (
    <Screen
      title={t('games.open')}
      back="/find"
      footer={
        <>
          <OfflineNote action={create} />
          <Button
            label={t('games.create')}
            busy={create.busy}
            disabled={create.blocked || !start}
            onPress={submit}
          />
        </>
      }
    >
      <Card brand>
        <ListRow prominent title={words.game(sport, format)} subtitle={t('games.howItFills')} />
      </Card>
      <DurationChoice
        value={minutes}
        onChange={(next) => {
          choice.setTime(choice.time);
          setMinutes(next);
        }}
      />
      <StartFields choice={choice} />
      <FieldRow>
        <Select
          grow
          dense
          label={t('games.lowestLevel')}
          options={levels}
          value={range.lowestLevel}
          onChange={(level) =>
            setRange({ lowestLevel: level, highestLevel: Math.max(level, range.highestLevel) })
          }
        />
        <Select
          grow
          dense
          label={t('games.highestLevel')}
          options={levels}
          value={range.highestLevel}
          onChange={(level) =>
            setRange({ lowestLevel: Math.min(level, range.lowestLevel), highestLevel: level })
          }
        />
      </FieldRow>
      {ownLevel ? (
        <Text variant="caption">{t('games.ownLevel', { level: words.number(ownLevel, 1) })}</Text>
      ) : null}
      {format === 'doubles' && (
        <PartnerChoice sport={sport} value={partner} onChange={setPartner} />
      )}
      <TextField
        multiline
        label={t('challenges.note')}
        maxLength={MAX_NOTE}
        value={note}
        onChangeText={setNote}
      />
    </Screen>
  );
}

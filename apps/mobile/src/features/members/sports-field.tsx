import type { ProfileForm } from '@clubmatch/contract/members';
import { AVERAGE_LEVEL, selfLevels } from '@clubmatch/domain/joining';
import { listRatingOf, readFederationRating } from '@clubmatch/domain/known-levels';
import { formatsOf, type Format, type Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { useClubSports } from '@/ui/sport-picker';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { Checkbox } from '@/ui/toggles';
import { useLevelNames } from './level-names';

/** A sport as the form holds it, with its ratings as typed. */
type Chosen = (typeof ProfileForm.inferIn)['sports'][number];
export type SavedLevels = Output<'members.levels'>;

/** What a sport starts with in the form: the member's own values, or else the list's. */
export function useStartOf({ items, listed }: SavedLevels) {
  const format = useFormat();
  return (sport: Sport): Chosen => {
    const saved = items.find((each) => each.sport === sport);
    const typed = (each: Format) => {
      const rating = saved ? saved[`${each}Rating`] : listed[listRatingOf(sport, each)];
      return rating && formatsOf(sport).includes(each) ? format.federationRating(rating) : '';
    };
    const selfLevel = selfLevels.find((level) => level === saved?.selfLevel) ?? AVERAGE_LEVEL;
    return { sport, selfLevel, singlesRating: typed('singles'), doublesRating: typed('doubles') };
  };
}

type Props = {
  saved: SavedLevels;
  value: Chosen[];
  onChange: (value: Chosen[]) => void;
  error?: string;
  /** A rating that is half typed is not called wrong until the form has been sent. */
  checked: boolean;
};

export function SportsField({ saved, value, onChange, error, checked }: Props) {
  const { t } = useTranslation();
  const sports = useClubSports();
  const startOf = useStartOf(saved);
  const without = (sport: Sport) => value.filter((chosen) => chosen.sport !== sport);
  const choose = (chosen: Chosen) => onChange([...without(chosen.sport), chosen]);

  return (
    <Field
      label={t('members.sports')}
      hint={t('members.sportsHint')}
      error={error && t('members.sportsNeeded')}
    >
      <Column gap="sm">
        {sports.map((sport) => {
          const chosen = value.find((each) => each.sport === sport);
          const locked = saved.items.some((each) => each.sport === sport && each.locked);
          return (
            <Card key={sport} gap="xs" style={{ paddingVertical: space.sm }}>
              <Checkbox
                label={t(`sport.${sport}`)}
                value={chosen !== undefined}
                onChange={(plays) => (plays ? choose(startOf(sport)) : onChange(without(sport)))}
              />
              {chosen && locked && <Text variant="caption">{t('refusals.level_locked')}</Text>}
              {chosen && !locked && <Level chosen={chosen} checked={checked} onChange={choose} />}
            </Card>
          );
        })}
      </Column>
    </Field>
  );
}

type LevelProps = { chosen: Chosen; checked: boolean; onChange: (chosen: Chosen) => void };

function Level({ chosen, checked, onChange }: LevelProps) {
  const { t } = useTranslation();
  const levels = useLevelNames();
  const formats = formatsOf(chosen.sport);
  const typed = (format: Format) => String(chosen[`${format}Rating`] ?? '');
  const isWrong = (format: Format) => typed(format).trim() && !readFederationRating(typed(format));
  return (
    <>
      <Row wrap align="flex-start">
        {formats.map((format) => (
          <TextField
            key={format}
            grow
            inputMode="decimal"
            label={t(`members.rating.${formats.length > 1 ? format : 'label'}`)}
            placeholder={t('members.rating.optional')}
            value={typed(format)}
            error={checked && isWrong(format) ? t('members.rating.invalid') : undefined}
            onChangeText={(text) => onChange({ ...chosen, [`${format}Rating`]: text })}
          />
        ))}
      </Row>
      {formats.some((format) => typed(format).trim()) ? (
        <Text variant="caption">{t('members.rating.used')}</Text>
      ) : (
        <>
          <Text variant="label">{t('members.rating.orGuess')}</Text>
          <ChipChoice
            label={t('members.levelIn', { sport: t(`sport.${chosen.sport}`) })}
            options={levels.options}
            value={chosen.selfLevel}
            onChange={(selfLevel) => onChange({ ...chosen, selfLevel })}
          />
          <Text variant="caption">{t(`members.levels.level${chosen.selfLevel}`)}</Text>
        </>
      )}
    </>
  );
}

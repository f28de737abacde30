import type { ProfileForm } from '@clubmatch/contract/members';
import { selfLevels } from '@clubmatch/domain/joining';
import { sports, type Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Checkbox } from '@/ui/toggles';

type Chosen = ProfileForm['sports'];
type Level = Chosen[number]['selfLevel'];
export type SavedLevels = Output<'members.levels'>['items'];

const AVERAGE = 3;
const options = selfLevels.map((value) => ({ value, label: String(value) }));

export const asLevel = (saved: number | undefined): Level =>
  selfLevels.find((level) => level === saved) ?? AVERAGE;

type Props = {
  saved: SavedLevels;
  value: Chosen;
  onChange: (value: Chosen) => void;
  error?: string;
};

export function SportsField({ saved, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const without = (sport: Sport) => value.filter((chosen) => chosen.sport !== sport);
  const choose = (sport: Sport, selfLevel: Level) =>
    onChange([...without(sport), { sport, selfLevel }]);

  return (
    <Field
      label={t('members.sports')}
      hint={t('members.sportsHint')}
      error={error && t('members.sportsNeeded')}
    >
      <Column gap="sm">
        {sports.map((sport) => {
          const level = value.find((chosen) => chosen.sport === sport)?.selfLevel;
          const before = saved.find((known) => known.sport === sport);
          const name = t(`sport.${sport}`);
          return (
            <Card key={sport} gap="xs" style={{ paddingVertical: space.sm }}>
              <Checkbox
                label={name}
                value={level !== undefined}
                onChange={(plays) =>
                  plays ? choose(sport, asLevel(before?.selfLevel)) : onChange(without(sport))
                }
              />
              {level && !before?.locked && (
                <Segmented
                  label={t('members.levelIn', { sport: name })}
                  options={options}
                  value={level}
                  onChange={(next) => choose(sport, next)}
                />
              )}
              {level && (
                <Text variant="caption">
                  {before?.locked ? t('refusals.level_locked') : t(`members.levels.level${level}`)}
                </Text>
              )}
            </Card>
          );
        })}
      </Column>
    </Field>
  );
}

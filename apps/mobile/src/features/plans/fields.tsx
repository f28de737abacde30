import { MAX_NOTE } from '@clubmatch/domain/challenges';
import { type Format, formatsOf, type Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Switch } from '@/ui/toggles';

type ChoiceProps<Value> = { value: Value; onChange: (value: Value) => void };

/** Singles or doubles. Nothing for a sport that has only one of them. */
export function FormatChoice({ sport, ...choice }: ChoiceProps<Format> & { sport: Sport }) {
  const { t } = useTranslation();
  const options = formatsOf(sport).map((value) => ({ value, label: t(`games.form.${value}`) }));
  if (options.length < 2) return null;
  return <Segmented label={t('games.form.format')} options={options} {...choice} />;
}

export function DurationChoice<Minutes extends number>({
  among,
  ...choice
}: ChoiceProps<Minutes> & { among: readonly Minutes[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = among.map((value) => ({ value, label: format.minutes(value) }));
  return <Segmented label={t('challenges.duration')} options={options} {...choice} />;
}

export function NoteField({ value, onChange }: ChoiceProps<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('challenges.note')}
      maxLength={MAX_NOTE}
      value={value}
      onChangeText={onChange}
    />
  );
}

type FunProps = { rated: boolean; onChange: (rated: boolean) => void; hasGuest?: boolean };

/** Whether a match will count is chosen before the others agree to it. */
export function JustForFun({ rated, onChange, hasGuest = false }: FunProps) {
  const { t } = useTranslation();
  if (hasGuest) return <Text variant="caption">{t('clubmates.guestUnrated')}</Text>;
  return (
    <Switch
      label={t('plans.forFun')}
      hint={t('plans.forFunHint')}
      value={!rated}
      onChange={(forFun) => onChange(!forFun)}
    />
  );
}

import { type Category, categories, isFor } from '@clubmatch/domain/genders';
import { useTranslation } from 'react-i18next';
import { Select } from '@/ui/select';
import { useLevels } from '../members/queries';

type Props = {
  value: Category | null | undefined;
  onChange: (category: Category | undefined) => void;
  chip?: boolean;
};

/** Ladies, men or mixed. Somebody who has given no gender is told that it takes one. */
export function CategoryChoice({ value, onChange, chip }: Props) {
  const { t } = useTranslation();
  const gender = useLevels().data?.gender;
  const offered = categories.filter((category) => !gender || isFor(category, gender));
  return (
    <Select<Category | 'anybody'>
      chip={chip}
      label={t('games.category.label')}
      error={value && gender === null ? t('games.refusals.gender_needed') : undefined}
      options={(['anybody', ...offered] as const).map((each) => ({
        value: each,
        label: t(`games.category.${each}`),
      }))}
      value={value ?? 'anybody'}
      onChange={(chosen) => onChange(chosen === 'anybody' ? undefined : chosen)}
    />
  );
}

import { type Category, categories, isFor } from '@clubmatch/domain/genders';
import { useTranslation } from 'react-i18next';
import { Select } from '@/ui/select';
import { useLevels } from '../members/queries';

type Props = {
  value: Category | null | undefined;
  onChange: (category: Category | undefined) => void;
  chip?: boolean;
};

/** The categories that the member can play in. One who has given no gender is told that it takes one. */
export function CategoryChoice(props: Props) {
  const { t } = useTranslation();
  const gender = useLevels().data?.gender;
  const offered = categories.filter((category) => !gender || isFor(category, gender));
  const error = props.value && gender === null ? t('games.refusals.gender_needed') : undefined;
  return <CategorySelect {...props} offered={offered} error={error} />;
}

type SelectProps = Props & { offered?: readonly Category[]; error?: string };

/** Anybody, ladies, men or mixed. */
export function CategorySelect({ value, onChange, offered = categories, ...select }: SelectProps) {
  const { t } = useTranslation();
  return (
    <Select<Category | 'anybody'>
      {...select}
      label={t('games.category.label')}
      options={(['anybody', ...offered] as const).map((each) => ({
        value: each,
        label: t(`games.category.${each}`),
      }))}
      value={value ?? 'anybody'}
      onChange={(chosen) => onChange(chosen === 'anybody' ? undefined : chosen)}
    />
  );
}

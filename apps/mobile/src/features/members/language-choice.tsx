import { languages, type Language } from '@clubmatch/domain/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { Select } from '@/ui/select';

/** Each in itself, for somebody who cannot read the current one. */
const names: Record<Language, string> = { nl: 'Nederlands', en: 'English' };
const options = languages.map((value) => ({ value, label: names[value] }));

export function LanguageChoice({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return (
    <Select
      chip
      label={t('members.language')}
      options={options}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}

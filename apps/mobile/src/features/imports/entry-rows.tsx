import type { ImportedEntry, MemberImport } from '@clubmatch/contract/member-imports';
import { LIST_RATINGS } from '@clubmatch/domain/known-levels';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { ListRow } from '@/ui/list-row';
import { ShortList } from './short-list';

const FIELDS = [
  'name',
  'email',
  'birthDate',
  'active',
  'lastDay',
  'gender',
  ...LIST_RATINGS,
] as const;

/** An entry's values in words, by field. */
function useEntryWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return (entry: ImportedEntry) =>
    (field: (typeof FIELDS)[number]): string | null => {
      if (field === 'name' || field === 'email') return entry[field];
      if (field === 'birthDate' || field === 'lastDay')
        return entry[field] && format.date(entry[field]);
      if (field === 'active') return t(`imports.members.${entry.active ? 'active' : 'inactive'}`);
      if (field === 'gender') return entry.gender && t(`members.genders.${entry.gender}`);
      const rating = entry.ratings[field];
      return rating ? format.federationRating(rating) : null;
    };
}

export function EntryRow({ entry }: { entry: ImportedEntry }) {
  const { t } = useTranslation();
  const words = useEntryWords()(entry);
  const details = [
    entry.number,
    words('email'),
    words('birthDate'),
    words('gender'),
    ...LIST_RATINGS.map(
      (field) => words(field) && `${t(`imports.field.${field}`)} ${words(field)}`,
    ),
    entry.lastDay && `${t('imports.field.lastDay')} ${words('lastDay')}`,
    !entry.active && words('active'),
  ];
  return <ListRow title={entry.name} subtitle={details.filter(Boolean).join(' · ')} />;
}

function ChangeRow({ before, after }: MemberImport['changed']['items'][number]) {
  const { t } = useTranslation();
  const wordsOf = useEntryWords();
  const [was, is] = [wordsOf(before), wordsOf(after)];
  const lines = FIELDS.filter((field) => was(field) !== is(field)).map((field) => {
    const change = [was(field), is(field) ?? '–'].filter(Boolean).join(' → ');
    return field === 'active' ? change : `${t(`imports.field.${field}`)}: ${change}`;
  });
  return <ListRow title={after.name} subtitle={lines.join('\n')} />;
}

/** The entries that an import adds and changes. */
export function EntryChanges({ added, changed }: Pick<MemberImport, 'added' | 'changed'>) {
  const { t } = useTranslation();
  return (
    <>
      <ShortList
        title={t('imports.members.added')}
        list={added}
        row={(entry) => <EntryRow key={entry.number} entry={entry} />}
      />
      <ShortList
        title={t('imports.members.changed')}
        list={changed}
        row={(change) => <ChangeRow key={change.after.number} {...change} />}
      />
    </>
  );
}

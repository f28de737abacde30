import { type Post, PostForm } from '@clubmatch/contract/partners';
import { MAX_POST_LENGTH } from '@clubmatch/domain/duos';
import { selfLevels } from '@clubmatch/domain/joining';
import type { Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/ui/chip';
import { Field } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { WeekdayChoice } from '@/ui/weekday-choice';
import { useLevelNames } from '../members/level-names';
import { useSavePost } from './queries';

type Props = {
  sport: Sport;
  post: Post | null | undefined;
  ownLevel: number | undefined;
  onClose: () => void;
};

export function PostSheet({ sport, post, ownLevel, onClose }: Props) {
  const { t } = useTranslation();
  const save = useSavePost();
  const levels = useLevelNames();
  const level = selfLevels.find((each) => each === (post?.level ?? Math.round(ownLevel ?? NaN)));
  const form = useSchemaForm(() => PostForm, {
    weekdays: post?.weekdays ?? [],
    level,
    body: post?.body ?? '',
  });
  const submit = form.submit((values) => save.run({ sport, ...values }).then(onClose));

  return (
    <FormSheet
      title={t('partners.yours')}
      form={form}
      action={save}
      submitLabel={t(post ? 'app.save' : 'partners.post')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormValue form={form} name="weekdays">
        {(field) => <WeekdayChoice {...field} label={t('partners.days')} />}
      </FormValue>
      <FormValue form={form} name="level">
        {({ value, onChange, error }) => (
          <Field label={t('partners.level')} error={error}>
            <ChipChoice
              label={t('partners.level')}
              options={levels.options}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormValue>
      <FormText
        multiline
        form={form}
        name="body"
        label={t('partners.body')}
        maxLength={MAX_POST_LENGTH}
      />
    </FormSheet>
  );
}

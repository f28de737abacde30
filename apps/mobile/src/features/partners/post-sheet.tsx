import { type Post, PostForm } from '@clubmatch/contract/partners';
import { MAX_POST_LENGTH } from '@clubmatch/domain/duos';
import { selfLevels } from '@clubmatch/domain/joining';
import type { Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Field } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Segmented } from '@/ui/segmented';
import { WeekdayChoice } from '@/ui/weekday-choice';
import { useSavePost } from './queries';

type Props = { sport: Sport; post: Post | null | undefined; onClose: () => void };

export function PostSheet({ sport, post, onClose }: Props) {
  const { t } = useTranslation();
  const save = useSavePost();
  const ownLevel = useMe().sports.find((each) => each.sport === sport)?.selfLevel;
  const level = selfLevels.find((each) => each === (post?.level ?? ownLevel));
  const form = useSchemaForm(PostForm, {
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
            <Segmented
              label={t('partners.level')}
              options={selfLevels.map((each) => ({ value: each, label: String(each) }))}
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

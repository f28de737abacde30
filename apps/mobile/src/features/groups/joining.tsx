import type { Group } from '@clubmatch/contract/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { goBack } from '@/ui/back';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { OfflineNote } from '@/ui/offline-banner';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { useLevelRange } from '../games/level-range';
import { askPermissionOnce } from '../notifications/permission';
import { useJoinGroup, useRemoveMember } from './queries';

/** Whether a regular is in by default, or wants to be asked. */
export function DefaultChoice({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (inByDefault: boolean) => void;
}) {
  const { t } = useTranslation();
  const chosen = value ? 'in' : 'ask';
  return (
    <Field label={t('groups.default.label')} hint={t(`groups.default.${chosen}Hint`)}>
      <Segmented
        label={t('groups.default.label')}
        options={(['in', 'ask'] as const).map((each) => ({
          value: each,
          label: t(`groups.default.${each}`),
        }))}
        value={chosen}
        onChange={(each) => onChange(each === 'in')}
      />
    </Field>
  );
}

/** For somebody who was invited, has the link, or found the group in Find. */
export function JoinCard({ group, linkKey }: { group: Group; linkKey: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [join, remove] = [useJoinGroup(), useRemoveMember()];
  const [inByDefault, setInByDefault] = useState(true);
  const { id, mine, actions } = group;
  const way = (['join', 'ask'] as const).find((action) => actions.includes(action));
  const isReserve = mine?.role === 'reserve';
  const situation =
    way === 'join'
      ? isReserve
        ? 'reserve'
        : 'regular'
      : way
        ? 'seeking'
        : mine
          ? 'asking'
          : 'full';
  const levels = useLevelRange(group);

  function submit() {
    void askPermissionOnce();
    return join.attempt({ id, inByDefault, ...(linkKey && { key: linkKey }) });
  }
  return (
    <Card gap="md">
      <Text>{t(`groups.joining.${situation}`)}</Text>
      <Text variant="caption">{`${format.minutes(group.minutes)} · ${levels}`}</Text>
      {way && !isReserve && <DefaultChoice value={inByDefault} onChange={setInByDefault} />}
      <ButtonRow>
        {mine && (
          <Button
            grow
            variant="secondary"
            label={t(
              mine.state === 'invited' ? 'groups.joining.decline' : 'groups.joining.withdraw',
            )}
            disabled={remove.blocked}
            onPress={() => remove.attempt({ id, memberId: me.id }, goBack)}
          />
        )}
        {way && (
          <Button
            grow
            label={t(`groups.joining.${way}`)}
            busy={join.busy}
            disabled={join.blocked}
            onPress={submit}
          />
        )}
      </ButtonRow>
      <OfflineNote action={join} />
    </Card>
  );
}

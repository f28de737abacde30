import type { Group } from '@clubmatch/contract/groups';
import { type GroupRole, groupRoles } from '@clubmatch/domain/groups';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { Switch } from '@/ui/toggles';
import { ClubmatePicker } from '../clubmates/clubmate-picker';
import { share } from '../clubs/share';
import { useInviteToGroup, useRemoveMember, useSetMember } from './queries';
import { useTurnWords } from './words';

type Member = Group['members'][number];

/** Regulars with their turns, and reserves. An organiser invites and admits people here. */
export function Members({ group }: { group: Group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const turnWords = useTurnWords();
  const invite = useInviteToGroup();
  const [chosenId, choose] = useState<string>();
  const [inviting, setInviting] = useState<GroupRole>();
  const { id, sport, members, link } = group;
  const chosen = members.find((member) => member.id === chosenId);
  const organises = group.actions.includes('organise');

  function row(member: Member) {
    const { state, role, organiser } = member;
    const showsTurns = group.mine?.state === 'joined' && state === 'joined' && role === 'regular';
    const notes = [organiser && t('groups.organiser'), showsTurns && turnWords(member)];
    return (
      <ListRow
        key={member.id}
        leading={<Avatar person={{ ...member, photoId: null }} size={36} />}
        title={format.name(member)}
        subtitle={notes.filter(Boolean).join(' · ')}
        trailing={
          state === 'joined' ? undefined : (
            <Badge
              tone={state === 'asking' ? 'accent' : 'neutral'}
              label={t(`groups.theirs.${state}`)}
            />
          )
        }
        onPress={organises ? () => choose(member.id) : undefined}
      />
    );
  }

  return (
    <>
      {groupRoles.map((role) => {
        const inRole = members.filter((member) => member.role === role);
        if (inRole.length === 0 && !organises) return null;
        return (
          <Section key={role} title={t(`groups.roles.${role}`)}>
            <RowGroup>
              {inRole.map(row)}
              {organises && (
                <ListRow
                  icon={UserPlus}
                  title={t(`groups.invite.${role}`)}
                  disabled={invite.blocked}
                  onPress={() => setInviting(role)}
                />
              )}
              {link && role === 'regular' && (
                <ListRow
                  icon={Link}
                  title={t('groups.shareLink')}
                  subtitle={t('groups.shareLinkHint')}
                  onPress={() => share(link)}
                />
              )}
            </RowGroup>
          </Section>
        );
      })}
      {inviting && (
        <ClubmatePicker
          title={t(`groups.invite.${inviting}`)}
          sport={sport}
          without={members.map((member) => member.id)}
          onChoose={(person) => {
            setInviting(undefined);
            void invite.attempt({ id, memberIds: [person.id], role: inviting }, () =>
              toast(t('groups.invited', { name: format.name(person) })),
            );
          }}
          onClose={() => setInviting(undefined)}
        />
      )}
      {chosen && <MemberSheet groupId={id} member={chosen} onClose={() => choose(undefined)} />}
    </>
  );
}

function MemberSheet({
  groupId: id,
  member,
  onClose,
}: {
  groupId: string;
  member: Member;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const name = useFormat().name(member);
  const isOwn = useMe().id === member.id;
  const [setMember, remove] = [useSetMember(), useRemoveMember()];
  const { id: memberId, state } = member;
  const [role, setRole] = useState(member.role);
  const [organiser, setOrganiser] = useState(member.organiser);

  function save() {
    onClose();
    return setMember.attempt({ id, memberId, role, organiser });
  }
  async function takeOut() {
    onClose();
    const words = {
      title: t('groups.takeOutTitle', { name }),
      confirmLabel: t('groups.takeOut.joined'),
    };
    if (state !== 'joined' || (await confirm({ ...words, danger: true })))
      await remove.attempt({ id, memberId });
  }
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <OfflineNote action={setMember} />
          <Button
            label={t(state === 'asking' ? 'groups.admit' : 'app.save')}
            disabled={setMember.blocked}
            onPress={save}
          />
          {!isOwn && (
            <Button
              variant="danger"
              label={t(`groups.takeOut.${state}`)}
              disabled={remove.blocked}
              onPress={takeOut}
            />
          )}
        </>
      }
    >
      <Segmented
        label={t('groups.role.label')}
        options={groupRoles.map((value) => ({ value, label: t(`groups.role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {state === 'joined' && (
        <Switch
          label={t('groups.organiser')}
          hint={t('groups.organiserHint')}
          value={organiser}
          onChange={setOrganiser}
        />
      )}
    </Sheet>
  );
}

import type { Group } from '@clubmatch/contract/groups';
import { router, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { goBack } from '@/ui/back';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ChatButton } from '../chat/chat-button';
import { AnswerTable } from './answer-table';
import { DateCard } from './date-card';
import { DefaultChoice, JoinCard } from './joining';
import { Members } from './members';
import { useGroup, useJoinGroup, useRemoveMember, useSetGroupState } from './queries';
import { GroupResults } from './results';
import { useGroupLine } from './words';

export function GroupScreen() {
  const { t } = useTranslation();
  const { id, key } = useLocalSearchParams<{ id: string; key?: string }>();
  const query = useGroup(id, key);
  const line = useGroupLine();
  const threadId = query.data?.threadId;
  return (
    <Screen
      title={query.data?.name ?? t('groups.group')}
      back="/groups"
      action={threadId && <ChatButton threadId={threadId} />}
      onRefresh={query.refresh}
    >
      <Loaded query={query}>
        {(group) => (
          <>
            <Text color="muted">{line(group)}</Text>
            {group.mine?.state === 'joined' ? (
              <OwnGroup group={group} />
            ) : (
              <>
                <JoinCard group={group} linkKey={key} />
                <Members group={group} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function OwnGroup({ group }: { group: Group }) {
  const { t } = useTranslation();
  const join = useJoinGroup();
  const { id, dates, state, mine } = group;
  const next = dates.find(({ status }) => status !== 'off');
  const isRegular = mine?.role === 'regular';
  return (
    <>
      {state !== 'running' && <Banner message={t(`groups.stateNote.${state}`)} />}
      {!isRegular && state === 'running' && (
        <Banner tone="neutral" message={t('groups.reserveNote')} />
      )}
      {next && (
        <Section title={t('groups.nextDate')}>
          <DateCard date={next} linked />
        </Section>
      )}
      {dates.length > 0 && (
        <Section
          title={t('groups.comingWeeks')}
          aside={isRegular ? t('groups.table.hint') : undefined}
        >
          <AnswerTable group={group} />
        </Section>
      )}
      {isRegular && state !== 'ended' && (
        <DefaultChoice
          value={mine.inByDefault}
          onChange={(inByDefault) => void join.attempt({ id, inByDefault })}
        />
      )}
      <Members group={group} />
      <GroupResults id={id} />
      <Actions group={group} />
    </>
  );
}

function Actions({ group: { id, state, actions } }: { group: Group }) {
  const { t } = useTranslation();
  const me = useMe();
  const [setState, remove] = [useSetGroupState(), useRemoveMember()];
  const organises = actions.includes('organise');
  const sure = (what: 'pause' | 'end' | 'leave') =>
    confirm({
      title: t(`groups.${what}.title`),
      message: t(`groups.${what}.message`),
      confirmLabel: t(`groups.${what}.label`),
      danger: true,
    });
  const pause = async () => (await sure('pause')) && setState.attempt({ id, state: 'paused' });
  const end = async () => (await sure('end')) && setState.attempt({ id, state: 'ended' });
  const leave = async () =>
    (await sure('leave')) && remove.attempt({ id, memberId: me.id }, goBack);
  const disabled = setState.blocked;

  return (
    <RowGroup>
      {organises && (
        <ListRow
          icon={Pencil}
          title={t('groups.change')}
          onPress={() => router.push(`/group/edit?id=${id}`)}
        />
      )}
      {organises && state === 'running' && (
        <ListRow
          icon={CirclePause}
          title={t('groups.pause.label')}
          disabled={disabled}
          onPress={pause}
        />
      )}
      {organises && state === 'paused' && (
        <ListRow
          icon={CirclePlay}
          title={t('groups.resume')}
          disabled={disabled}
          onPress={() => setState.attempt({ id, state: 'running' })}
        />
      )}
      <ListRow icon={LogOut} title={t('groups.leave.label')} disabled={disabled} onPress={leave} />
      {organises && state !== 'ended' && (
        <ListRow
          danger
          icon={CircleStop}
          title={t('groups.end.label')}
          disabled={disabled}
          onPress={end}
        />
      )}
    </RowGroup>
  );
}

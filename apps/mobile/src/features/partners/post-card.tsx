import type { FittedPost, Post } from '@clubmatch/contract/partners';
import type { Sport } from '@clubmatch/domain/sports';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { openChat } from '../chat/chat-button';
import { InviteButton } from '../duos/invite-button';
import { useLevelNames } from '../members/level-names';
import { SafetyButton } from '../safety/safety-menu';
import { useClosePost, useReply } from './queries';

type CardProps = { post: Post; title: string; trailing?: ReactNode; children: ReactNode };

function PostCard({ post, title, trailing, children }: CardProps) {
  const format = useFormat();
  const levels = useLevelNames();
  const days = post.weekdays.map(format.weekdayShort).join(', ');
  return (
    <Card>
      <ListRow
        prominent
        leading={<Avatar person={post.author} />}
        title={title}
        subtitle={`${levels.nameOf(post.level)} · ${days}`}
        trailing={trailing}
      />
      <Text>{post.body}</Text>
      {children}
    </Card>
  );
}

export function OwnPost({ post, sport, onEdit }: { post: Post; sport: Sport; onEdit: () => void }) {
  const { t } = useTranslation();
  const close = useClosePost();
  async function askToClose() {
    if (
      await confirm({
        title: t('partners.closeTitle'),
        confirmLabel: t('partners.close'),
        danger: true,
      })
    )
      await close.attempt({ sport });
  }
  return (
    <PostCard post={post} title={t('partners.yours')}>
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('partners.close')}
          disabled={close.blocked}
          onPress={askToClose}
        />
        <Button grow variant="secondary" label={t('app.edit')} onPress={onEdit} />
      </ButtonRow>
    </PostCard>
  );
}

export function ClubmatePost({ post, sport }: { post: FittedPost; sport: Sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reply = useReply();
  return (
    <PostCard
      post={post}
      title={format.name(post.author)}
      trailing={
        <SafetyButton
          people={[post.author]}
          subject={{ kind: 'post', id: post.id, body: post.body }}
        />
      }
    >
      {(post.fitsLevel || post.fitsTimes) && (
        <Row wrap>
          {post.fitsLevel && <Badge tone="accent" label={t('partners.fitsLevel')} />}
          {post.fitsTimes && <Badge tone="good" label={t('partners.fitsTimes')} />}
        </Row>
      )}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          icon={MessageCircle}
          label={t('partners.reply')}
          busy={reply.busy}
          disabled={reply.blocked}
          onPress={() => reply.attempt({ id: post.id }, ({ threadId }) => openChat(threadId))}
        />
        <InviteButton grow sport={sport} person={post.author} />
      </ButtonRow>
    </PostCard>
  );
}

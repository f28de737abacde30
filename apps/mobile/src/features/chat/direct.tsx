import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { SavingSwitch } from '@/ui/toggles';
import { openChat } from './chat-button';
import { useDirectMessages, useOpenDirect, useSwitchDirect } from './queries';

export function MessageButton({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const open = useOpenDirect();
  return (
    <Button
      grow
      variant="secondary"
      icon={MessageCircle}
      label={t('chat.message')}
      busy={open.busy}
      disabled={open.blocked}
      onPress={() => open.attempt({ id: memberId }, ({ threadId }) => openChat(threadId))}
    />
  );
}

export function DirectMessagesSwitch() {
  const { t } = useTranslation();
  const setting = useDirectMessages();
  const save = useSwitchDirect();

  return (
    <SavingSwitch
      label={t('chat.direct.label')}
      hint={t('chat.direct.hint')}
      value={setting.data?.on ?? true}
      disabled={!setting.data || save.blocked}
      show={(on) => setting.patch(() => ({ on }))}
      save={(on) => save.attempt({ on })}
    />
  );
}

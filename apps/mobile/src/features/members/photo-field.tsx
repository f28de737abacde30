import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { usePhotoPicker } from './photo-picker';
import { useRemovePhoto, useSetPhoto } from './queries';

/** A photo is saved as soon as it is chosen, apart from the form around it. */
export function PhotoField() {
  const { t } = useTranslation();
  const me = useMe();
  const save = useSetPhoto();
  const remove = useRemovePhoto();
  const { pick, cropper } = usePhotoPicker((content) => save.attempt({ content }));

  async function askToRemove() {
    const question = {
      title: t('members.photo.removeQuestion'),
      confirmLabel: t('app.remove'),
      danger: true,
    };
    if (await confirm(question)) await remove.attempt(undefined);
  }

  return (
    <Row wrap gap="md">
      <Avatar person={me} size={72} />
      <Button
        grow
        variant="secondary"
        icon={Camera}
        label={t(me.photoId ? 'members.photo.change' : 'members.photo.add')}
        busy={save.busy}
        disabled={save.blocked}
        onPress={pick}
      />
      {me.photoId ? (
        <IconButton
          icon={Trash2}
          label={t('members.photo.remove')}
          disabled={remove.blocked}
          onPress={askToRemove}
        />
      ) : null}
      {cropper}
    </Row>
  );
}

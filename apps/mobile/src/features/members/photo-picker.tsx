import { PHOTO } from '@clubmatch/domain/joining';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type Picker from 'react-native-image-crop-picker';
import { toast } from '@/ui/toast';

/** `pick` lets the member choose and crop a photo. `cropper` is what has to be on screen for that. */
export function usePhotoPicker(onPicked: (jpegInBase64: string) => unknown): {
  pick: () => Promise<void>;
  cropper: ReactNode;
} {
  const { t } = useTranslation();

  async function pick() {
    try {
      // Only now, since loading it throws in a build without its native part, such as Expo Go.
      const picker = (require('react-native-image-crop-picker') as { default: typeof Picker })
        .default;
      const { data } = await picker.openPicker({
        mediaType: 'photo',
        cropping: true,
        cropperCircleOverlay: true,
        width: PHOTO.side * 2,
        height: PHOTO.side * 2,
        // The server reads no HEIC.
        forceJpg: true,
        includeBase64: true,
        cropperToolbarTitle: t('members.photo.crop'),
        cropperChooseText: t('members.photo.use'),
        cropperCancelText: t('app.cancel'),
      });
      if (data) onPicked(data);
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === 'E_PICKER_CANCELLED') return;
      toast(
        t(
          code === 'E_NO_LIBRARY_PERMISSION' ? 'members.photo.denied' : 'members.photo.unavailable',
        ),
        'danger',
      );
    }
  }

  return { pick, cropper: null };
}

import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n/language';
import { toast } from '@/ui/toast';

/** Puts text on the clipboard, and says whether that worked. */
export async function copy(text: string) {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast(i18n.t('clubs.copied'));
  else toast(i18n.t('clubs.notCopied'), 'danger');
}

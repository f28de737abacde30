import { Share } from 'react-native';
import { copy } from './copy';

/** Opens the share sheet. A desktop browser has none, so there the text is copied. */
export const share = (message: string) =>
  Share.share({ message }).catch((error: Error) =>
    error.name === 'AbortError' ? undefined : copy(message),
  );

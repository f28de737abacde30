import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `randomUUID`, which a browser lacks on plain HTTP, as when a phone tries a laptop's server. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

import { createHash } from 'node:crypto';

/** What the database keeps in place of a random secret. A password needs a slow hash instead. */
export const digest = (secret: string): Buffer => createHash('sha256').update(secret).digest();

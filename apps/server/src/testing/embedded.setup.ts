import { readMigrations } from '../platform/database/migrate';
import { embeddedImage } from './embedded-image';

/** Made once here, so that the workers do not all make it at the same time. */
export async function setup() {
  await embeddedImage(readMigrations());
}

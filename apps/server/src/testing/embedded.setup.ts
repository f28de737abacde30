import { readMigrations } from '../platform/database/migrate';
import { buildCommand } from './command-line';
import { embeddedImage } from './embedded-image';

/** Made once here, so that the workers do not all make it at the same time. */
export async function setup() {
  buildCommand();
  await embeddedImage(readMigrations());
}

import { generateVAPIDKeys, type VapidKeys } from 'web-push';
import { sharedSecret } from '../secrets';
import { type Services, perServer } from '../services';

const known = perServer((): { keys?: VapidKeys } => ({}));

/** Made once and kept in the database: a new pair would void every browser's subscription. */
export async function vapidKeys(services: Services): Promise<VapidKeys> {
  const make = () => JSON.stringify(generateVAPIDKeys());
  return (known(services).keys ??= JSON.parse(
    await sharedSecret(services, 'web push', make),
  ) as VapidKeys);
}

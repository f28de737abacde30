import type { Services } from '../services';
import type { PushSender } from './push-sender';
import { recordingSender } from './recording-sender';

export const pushSender = (services: Services): Promise<PushSender> =>
  Promise.resolve(recordingSender(services));

import { type Services, perServer } from '../services';
import type { Outcome, Push, PushSender } from './push-sender';
import { recordingSender } from './recording-sender';

// Loaded on first use, so that a server that pushes nothing does not carry the libraries.
const expo = perServer(async (services) => (await import('./expo-sender')).expoSender(services));
const web = perServer(async (services) => (await import('./web-sender')).webSender(services));

const isForBrowser = ({ device }: Push) => device.keys !== null;

/** Phones get theirs through Expo, and browsers through Web Push. */
export function pushSender(services: Services): PushSender {
  if (services.settings.push === 'record') return recordingSender(services);
  return {
    async send(pushes) {
      const outcomes = new Map<Push, Outcome | undefined>();
      const through = async (sender: typeof web, some: Push[]) => {
        const answers = some.length > 0 ? await (await sender(services)).send(some) : [];
        some.forEach((push, index) => outcomes.set(push, answers[index]));
      };
      await Promise.all([
        through(web, pushes.filter(isForBrowser)),
        through(
          expo,
          pushes.filter((push) => !isForBrowser(push)),
        ),
      ]);
      return pushes.map((push) => outcomes.get(push) ?? { status: 'refused' });
    },
    receipts: async (ids) => (await expo(services)).receipts(ids),
  };
}

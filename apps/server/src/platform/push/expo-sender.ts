import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { Services } from '../services';
import { type Outcome, PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS, type PushSender } from './push-sender';

/** What the SDK adds to the error of a request that Expo answered. */
type Failure = { statusCode?: number; code?: string };

/** The SDK takes no signal, and the agent's timeouts start again with every byte that arrives. */
function inTime<T>(deadlineMs: number, call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(reject, deadlineMs, new Error('Expo did not answer in time.'));
    void call.then(resolve, reject).finally(() => clearTimeout(deadline));
  });
}

export function expoSender(
  { settings, log }: Services,
  deadlineMs = 2 * PUSH_TIMEOUT_MS,
): PushSender {
  const origin = new URL(settings.expoPushUrl).origin;
  const expo = new Expo({
    accessToken: settings.expoAccessToken,
    // The SDK repeats a 429 twice by itself. The longer waits are the job queue's.
    retryMinTimeout: 250,
    httpAgent: new Agent({ headersTimeout: PUSH_TIMEOUT_MS, bodyTimeout: PUSH_TIMEOUT_MS }).compose(
      (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
    ),
  });

  // Expo's own messages quote the token, so only codes are logged.
  function judge({ details }: ExpoPushErrorReceipt): Outcome {
    if (details?.error === 'DeviceNotRegistered') return { status: 'gone' };
    if (details?.error === 'MessageRateExceeded') return { status: 'retry' };
    log.error({ code: details?.error }, 'Expo could not deliver a push');
    return { status: 'refused' };
  }

  async function sendBatch(batch: ExpoPushMessage[]): Promise<Outcome[]> {
    try {
      return (await inTime(deadlineMs, expo.sendPushNotificationsAsync(batch))).map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : judge(ticket),
      );
    } catch (error) {
      const { statusCode = 500, code } = error as Failure;
      // One token of another Expo project fails the whole batch.
      if (code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && batch.length > 1)
        return (await Promise.all(batch.map((message) => sendBatch([message])))).flat();
      log.error({ statusCode, code }, 'Expo did not take a batch of pushes');
      const status = statusCode === 429 || statusCode >= 500 ? 'retry' : 'refused';
      return batch.map(() => ({ status }));
    }
  }

  return {
    async send(pushes) {
      const messages = pushes.map(({ device, title, body, path }): ExpoPushMessage => ({
        to: device.address,
        title,
        body,
        data: { path },
        sound: 'default',
        priority: 'high',
        channelId: 'default',
        ttl: PUSH_TTL_SECONDS,
      }));
      const outcomes: Outcome[] = [];
      for (const batch of expo.chunkPushNotifications(messages))
        outcomes.push(...(await sendBatch(batch)));
      return outcomes;
    },

    async receipts(ids) {
      const outcomes = new Map<string, Outcome>();
      for (const batch of expo.chunkPushNotificationReceiptIds(ids)) {
        const receipts = await inTime(deadlineMs, expo.getPushNotificationReceiptsAsync(batch));
        for (const [id, receipt] of Object.entries(receipts))
          outcomes.set(id, receipt.status === 'ok' ? { status: 'accepted' } : judge(receipt));
      }
      return outcomes;
    },
  };
}

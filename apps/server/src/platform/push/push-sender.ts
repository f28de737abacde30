export const PUSH_TIMEOUT_MS = 15_000;

/** A phone that was off for longer than a day finds the news in its Agenda. */
export const PUSH_TTL_SECONDS = 24 * 60 * 60;

/** A phone has an Expo token for an address. A browser has an endpoint, and keys to encrypt with. */
export interface Device {
  address: string;
  keys: { p256dh: string; auth: string } | null;
}

export interface Push {
  device: Device;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

/** `gone` means that the device no longer exists, and `refused` that trying again will not help. */
export type Outcome =
  | { status: 'accepted'; receiptId?: string }
  | { status: 'retry'; notBeforeMs?: number }
  | { status: 'gone' | 'refused' };

export interface PushSender {
  /** One outcome per push, in order. One device's failure is not another's. */
  send(pushes: Push[]): Promise<Outcome[]>;
  /** What became of accepted pushes, by receipt id. Those not known yet are left out. */
  receipts(ids: string[]): Promise<Map<string, Outcome>>;
}

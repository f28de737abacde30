import type { Message } from '@clubmatch/contract/chat';
import type { QueuedWrite } from '@/client/outbox';

const RUN_GAP = 5 * 60_000;

/** A run is what one person wrote in one go. It has their name above it and one time below. */
type Stored = { message: Message; startsDay: boolean; startsRun: boolean; endsRun: boolean };

export type Line = { key: string } & (Stored | { unsent: QueuedWrite<'chat.send'> });

const dayOf = (message?: Message) => message?.sentAt.slice(0, 10);

const inOneRun = (first?: Message, second?: Message) =>
  first !== undefined &&
  first.senderId === second?.senderId &&
  dayOf(first) === dayOf(second) &&
  Date.parse(second.sentAt) - Date.parse(first.sentAt) < RUN_GAP;

/** The stored messages, then the member's unsent ones. A message keeps its key as it goes from one to the other. */
export function toLines(
  all: readonly Message[],
  unsent: QueuedWrite<'chat.send'>[],
  memberId: string,
): Line[] {
  const messages = all.filter(({ hidden }) => !hidden);
  const stored = messages.map((message, index) => ({
    key: `${message.senderId} ${message.id}`,
    message,
    startsDay: dayOf(message) !== dayOf(messages[index - 1]),
    startsRun: !inOneRun(messages[index - 1], message),
    endsRun: !inOneRun(message, messages[index + 1]),
  }));
  const keys = new Set(stored.map(({ key }) => key));
  const waiting = unsent.map((entry) => ({ key: `${memberId} ${entry.id}`, unsent: entry }));
  return [...stored, ...waiting.filter(({ key }) => !keys.has(key))];
}

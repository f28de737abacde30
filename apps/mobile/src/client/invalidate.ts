import type { Topic } from '@clubmatch/contract/live';
import { mutate } from 'swr';
import type { QueryKey } from './cache';
import { reloadMe } from './me';
import { topicOf } from './routes';
import { memberIdOf, session } from './session';

const aboutMe: readonly Topic[] = ['members', 'accounts', 'clubs'];

/** Fetches again what open screens show of these topics. It resolves when they are current. */
export async function invalidate(topics: readonly Topic[]) {
  const member = memberIdOf(session.get());
  await Promise.allSettled([
    mutate((key?: QueryKey) => key?.[0] === member && topics.includes(topicOf(key[1]))),
    topics.some((topic) => aboutMe.includes(topic)) && reloadMe(),
  ]);
}

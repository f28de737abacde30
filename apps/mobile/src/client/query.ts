import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useMemo, useRef, useState } from 'react';
import useSWR from 'swr';
import { callAny } from './api';
import { recall, remember, savedAt, type QueryKey } from './cache';
import { useIsOnline } from './connection';
import { isFinal, isUnreachable } from './failure';
import { useShownOnScreen } from './last-updated';
import { inForeground, live } from './live';
import { reloader } from './reload';
import type { Reader, Urgency } from './reloader';
import type { Input, Output, Route } from './routes';
import { memberIdOf, useSession } from './session';

export type Query<Data> = {
  /** The latest known answer, which may be one saved earlier. */
  data: Data | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
};

export type Paging = { hasMore: boolean; isLoadingMore: boolean; loadMore: () => void };

/** Keeps showing the previous input's answer while the next loads, as a search box wants. */
type Options = { keepPrevious?: boolean };

/** An input of `null` holds the query back. */
type Args<In> = undefined extends In ? [(In | null)?, Options?] : [In | null, Options?];

type Page = { items: unknown[]; next: string | null };

const fetchPage = async ([, route, input]: QueryKey, cursor: string, urgency?: Urgency) =>
  (await callAny(route, { ...(input as object), cursor }, urgency)) as Page;

/** The requests under way. SWR knows too, but asking it draws a screen twice more for each one. */
const underWay = new Set<{ id: string }>();
const isLoading = (key: QueryKey) => [...underWay].some(({ id }) => id === JSON.stringify(key));

/** Fetches as many pages as were shown, so that a list keeps its length when it is refreshed. */
export async function fetchReplies(key: QueryKey, urgency?: Urgency) {
  const [, route, input, paged] = key;
  const askedAt = Date.now();
  const request = { id: JSON.stringify(key) };
  underWay.add(request);
  try {
    const replies = [await callAny(route, input, urgency)];
    while (paged && replies.length < (recall(key)?.length ?? 1)) {
      const { next } = replies.at(-1) as Page;
      if (!next) break;
      replies.push(await fetchPage(key, next, urgency));
    }
    remember(key, replies, askedAt);
    return replies;
  } catch (error) {
    if (isFinal(error)) remember(key, undefined);
    throw error;
  } finally {
    underWay.delete(request);
  }
}

/** SWR gives its fetcher nothing but the key, so the reloader marks the keys that nobody waits for. */
const dueInBackground = new Set<string>();
const fetchForSwr = (key: QueryKey) =>
  fetchReplies(key, dueInBackground.delete(JSON.stringify(key)) ? 'background' : 'foreground');

/** Loads a query again when it has gone stale and its screen is in front. */
function useReloading(key: QueryKey | null, replies: unknown, load: Reader['load']) {
  // Not useIsFocused, with which every move to another screen would draw the one behind it again.
  const screen = use(NavigationContext);
  const latest = useRef({ key, replies, load, screen });
  useEffect(() => {
    latest.current = { key, replies, load, screen };
  });

  const id = JSON.stringify(key);
  useEffect(() => {
    const watched = latest.current.key;
    if (!watched) return;
    const [, route, input] = watched;
    return reloader.watch({
      route,
      input,
      reply: () => (isLoading(watched) ? undefined : (recall(watched) ?? latest.current.replies)),
      isShown: () => (latest.current.screen?.isFocused() ?? true) && inForeground.get(),
      load: (urgency) => latest.current.load(urgency),
    });
  }, [id]);
  useEffect(() => screen?.addListener('focus', () => reloader.loadWhatCameIntoView()), [screen]);
}

function useReplies(route: Route, paged: boolean, input: unknown, options?: Options) {
  const member = memberIdOf(useSession());
  const key: QueryKey | null = input === null ? null : [member, route, input ?? undefined, paged];
  const { data, error, mutate } = useSWR<unknown[], unknown>(key, fetchForSwr, {
    fallbackData: key ? recall(key) : undefined,
    keepPreviousData: options?.keepPrevious,
    dedupingInterval: 0,
    // A row or a screen that opens needs no request for a reply that is being kept current.
    revalidateIfStale: !(live.ready.get() && reloader.isCurrent({ route, input: key?.[2] })),
    // The socket and the connection watch say when to fetch again.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    shouldRetryOnError: (failure) => !isFinal(failure) && !isUnreachable(failure),
  });
  useReloading(key, data, (urgency) => {
    if (urgency === 'background') dueInBackground.add(JSON.stringify(key));
    return mutate();
  });
  const change = (next: (replies: unknown[]) => unknown[], revalidate: boolean) =>
    mutate(
      (current = data) => {
        const replies = current && next(current);
        if (key) remember(key, replies, savedAt(key));
        return replies;
      },
      { revalidate },
    );
  useShownOnScreen(key);
  // What was saved ahead can be newer than what this screen last loaded.
  const saved = (!useIsOnline() || isUnreachable(error)) && key ? recall(key) : undefined;
  // What the server now refuses to show must not linger from an earlier answer.
  const replies = isFinal(error) ? undefined : (saved ?? data);
  return { key, replies, change, query: { error, refresh: () => mutate() } };
}

/** Reads a route, and again whenever something that it is made from changes. */
export function useQuery<R extends Route>(route: R, ...[input, options]: Args<Input<R>>) {
  const { replies, change, query } = useReplies(route, false, input, options);
  return {
    ...query,
    data: replies?.[0] as Output<R> | undefined,
    /** Shows a change before the server has confirmed it. The next fetch overrules it. */
    patch: (edit: (data: Output<R>) => Output<R>) =>
      void change(([data]) => [edit(data as Output<R>)], false),
  };
}

type PagedRoute = { [R in Route]: Output<R> extends Page ? R : never }[Route];
type ItemOf<Reply> = Reply extends { items: (infer Item)[] } ? Item : never;

/** Reads a route that answers with `items` and a `next` cursor. `data` is the first page. */
export function usePagedQuery<R extends PagedRoute>(route: R, ...[input, options]: Args<Input<R>>) {
  type Item = ItemOf<Output<R>>;
  const { key, replies, change, query } = useReplies(route, true, input, options);
  const pages = replies as Page[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) as Item[] | undefined, [pages]);
  const [isLoadingMore, setLoadingMore] = useState(false);
  const loading = useRef(false);
  const next = pages?.at(-1)?.next;

  async function loadMore() {
    if (!key || !next || loading.current) return;
    loading.current = true;
    setLoadingMore(true);
    // After a failure the list keeps its "Show more" button, which is the retry.
    const page = await fetchPage(key, next).catch(() => null);
    const follows = (shown: unknown[]) => page && (shown.at(-1) as Page).next === next;
    await change((shown) => (follows(shown) ? [...shown, page] : shown), isLoading(key));
    loading.current = false;
    setLoadingMore(false);
  }

  const editPage = (page: Page, edit: (item: Item) => Item) => ({
    ...page,
    items: (page.items as Item[]).map(edit),
  });
  return {
    ...query,
    data: replies?.[0] as Output<R> | undefined,
    items,
    hasMore: Boolean(next),
    isLoadingMore,
    loadMore: () => void loadMore(),
    /** Shows a change to items before the server has confirmed it. */
    patchItems: (edit: (item: Item) => Item) =>
      void change((shown) => (shown as Page[]).map((page) => editPage(page, edit)), false),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from './api';
import { useIsOnline } from './connection';
import { isFinal } from './failure';
import { reloadShown } from './reload';
import type { Input, InputArgs, Output, Route } from './routes';
import { createSignal } from './store';

/** Failures that no screen shows by itself. They become a toast. */
export const unshownFailures = createSignal<unknown>();

export function useBusy() {
  const [running, setRunning] = useState(0);
  async function during<Result>(work: () => Promise<Result>) {
    setRunning((count) => count + 1);
    try {
      return await work();
    } finally {
      setRunning((count) => count - 1);
    }
  }
  return { busy: running > 0, during };
}

type Options = {
  /** Says why this cannot be done offline, in place of the general note. */
  blockedNote?: string;
};

/** A write that needs the server now, and so is blocked offline. See also `useQueuedAction`. */
export function useAction<R extends Route>(route: R, options: Options = {}) {
  const { t } = useTranslation();
  const blocked = !useIsOnline();
  const { busy, during } = useBusy();

  /** Resolves with the reply once open screens are current, and throws a failure. */
  const run = (...args: InputArgs<R>) =>
    during(async () => {
      try {
        const output = await call(route, ...args);
        await reloadShown();
        return output;
      } catch (error) {
        // A refusal often means that the screen was out of date.
        if (isFinal(error)) void reloadShown();
        throw error;
      }
    });

  /** For a button: a failure becomes a toast. Resolves with whether it worked. */
  async function attempt(input: Input<R>, onDone?: (output: Output<R>) => unknown) {
    try {
      const output = await run(...([input] as InputArgs<R>));
      onDone?.(output);
      return true;
    } catch (error) {
      unshownFailures.emit(error);
      return false;
    }
  }

  const offlineNote = blocked ? (options.blockedNote ?? t('offline.blocked')) : undefined;
  return { run, attempt, busy, blocked, offlineNote };
}

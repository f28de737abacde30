import { useSyncExternalStore } from 'react';

/** Tells its listeners that something happened. `subscribe` returns the way to stop. */
export function createSignal<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(this: void, listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A value that lives outside React, which components read with `useStore`. */
export function createStore<Value>(value: Value) {
  const { emit, subscribe } = createSignal<Value>();
  return {
    subscribe,
    get: () => value,
    set(next: Value) {
      if (Object.is(value, next)) return;
      value = next;
      emit(next);
    },
  };
}

export function useStore<Value>(store: ReturnType<typeof createStore<Value>>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

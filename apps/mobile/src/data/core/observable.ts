export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

interface WritableObservable<State> extends Observable<State> {
  updateState: (changes: Partial<State>) => void;
}

export function createObservable<State extends object>(
  initialState: State,
): WritableObservable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      const keys = Object.keys(changes) as (keyof State)[];
      if (keys.every((key) => changes[key] === state[key])) return;
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
  };
}

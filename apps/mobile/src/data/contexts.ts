import type { AccountSnapshot, EvaluatedRecord, IsoDate } from '@venula/domain';
import {
  createContext,
  use,
  useCallback,
  useState,
  useSyncExternalStore,
  type Context,
} from 'react';
import type { AccountStore } from './core/accountStore';
import type { AppState, AppStore } from './core/appStore';
import type { Observable } from './core/observable';

export const AppStoreContext = createContext<AppStore | null>(null);
export const SnapshotContext = createContext<AccountSnapshot | null>(null);
export const EvaluatedRecordContext = createContext<EvaluatedRecord | null>(null);
export const TodayContext = createContext<IsoDate | null>(null);

// Separate contexts, because React calls every consumer of a changed context, even one beneath a
// nearer provider whose value is unchanged.
export const RetainedSnapshotContext = createContext<AccountSnapshot | null>(null);
export const RetainedEvaluationContext = createContext<EvaluatedRecord | null>(null);

export function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A data hook needs a DataProvider above it');
  return value;
}

/**
 * Returns `value`, or its last state once it has become null: after a sign-out, a screen stays
 * mounted for the length of its closing transition.
 */
export function useAccountValue<Value extends object>(value: Value | null): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  const currentValue = value ?? lastValue;
  if (currentValue === null) throw new Error("This hook needs the account status 'ready'");
  return currentValue;
}

function subscribeToNothing(): () => void {
  return () => {};
}

/** Returns one field of the state of `observable`, or null without an observable. */
export function useObservedField<State, Key extends keyof State>(
  observable: Observable<State> | null | undefined,
  key: Key,
): State[Key] | null {
  return useSyncExternalStore(
    observable?.subscribe ?? subscribeToNothing,
    () => observable?.getState()[key] ?? null,
  );
}

export function useAppStore(): AppStore {
  return useProvidedValue(AppStoreContext);
}

export function useAppField<Key extends keyof AppState>(key: Key): AppState[Key] {
  const app = useAppStore();
  return useSyncExternalStore(app.subscribe, () => app.getState()[key]);
}

/** Returns a getter and not the store, so that a visitor's screen can mount a hook with actions. */
export function useAccountGetter(): () => AccountStore {
  const account = useAppField('account');
  return useCallback(() => {
    if (account === null) throw new Error('This action needs a signed-in account');
    return account;
  }, [account]);
}

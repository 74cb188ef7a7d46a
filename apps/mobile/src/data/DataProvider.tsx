import 'react-native-get-random-values';
import { replaceEqualDeep } from '@tanstack/query-core';
import { findLabValue } from '@venula/catalogue';
import {
  evaluateRecord,
  getLocalDate,
  type AccountSnapshot,
  type EvaluatedRecord,
  type IsoDate,
  type Language,
} from '@venula/domain';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../ports/ServicesProvider';
import {
  AppStoreContext,
  EvaluatedRecordContext,
  SnapshotContext,
  TodayContext,
  useObservedField,
} from './contexts';
import { createAppStore, type AppStore } from './core/appStore';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the function that removes the listener. */
function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

function useRunningAppStore(deviceLanguage: Language): AppStore {
  const services = useServices();
  const [app] = useState(() => createAppStore(services, deviceLanguage));
  useEffect(() => {
    void app.startStore();
    const removeListener = addForegroundListener(
      () => void app.getState().account?.sync.refreshRecord(),
    );
    return () => {
      removeListener();
      void app.stopStore();
    };
  }, [app]);
  return app;
}

function useCurrentDate(): IsoDate {
  const [today, setToday] = useState(() => getLocalDate(new Date()));
  useEffect(() => {
    const updateToday = (): void => setToday(getLocalDate(new Date()));
    const interval = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    const removeListener = addForegroundListener(updateToday);
    return () => {
      clearInterval(interval);
      removeListener();
    };
  }, []);
  return today;
}

/** Returns the previous value for as long as `value` is deeply equal to it. */
function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) setPreviousValue(stableValue);
  return stableValue;
}

/** Depends only on what a verdict depends on, so that a pin or a context entry costs no evaluation. */
function useRecordEvaluation(snapshot: AccountSnapshot | null): EvaluatedRecord {
  const { draws, customValues } = snapshot ?? {};
  // The server's confirmation of an override changes only its `updatedAt`.
  const overrides = useStableValue(
    snapshot?.overrides.map(({ labValueId, low, high }) => ({ labValueId, low, high })) ?? [],
  );
  const { sex = null, birthDate = null } = snapshot?.profile ?? {};
  return useMemo(() => {
    const record = {
      profile: { sex, birthDate },
      draws: draws ?? [],
      customValues: customValues ?? [],
      overrides,
    };
    return evaluateRecord(record, findLabValue);
  }, [sex, birthDate, draws, customValues, overrides]);
}

interface DataProviderProps {
  /** The language until the user chooses one. */
  deviceLanguage: Language;
  children: ReactNode;
}

export function DataProvider({ deviceLanguage, children }: DataProviderProps): ReactNode {
  const app = useRunningAppStore(deviceLanguage);
  const account = useSyncExternalStore(app.subscribe, () => app.getState().account);
  const snapshot = useObservedField(account, 'snapshot');
  const evaluatedRecord = useRecordEvaluation(snapshot);
  const today = useCurrentDate();

  return (
    <AppStoreContext value={app}>
      <TodayContext value={today}>
        <SnapshotContext value={snapshot}>
          <EvaluatedRecordContext value={evaluatedRecord}>{children}</EvaluatedRecordContext>
        </SnapshotContext>
      </TodayContext>
    </AppStoreContext>
  );
}

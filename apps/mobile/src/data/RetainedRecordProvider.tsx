import { useState, type ReactNode } from 'react';
import { useEvaluatedRecord, useOptionalSnapshot } from './account';
import { RetainedEvaluationContext, RetainedSnapshotContext } from './contexts';

function useRetainedValue<Value>(value: Value, isLive: boolean): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  if (isLive && value !== retainedValue) setRetainedValue(value);
  return isLive ? value : retainedValue;
}

interface RetainedRecordProviderProps {
  /** While false, `children` keep the last snapshot and verdicts, and no edit renders them. */
  isLive: boolean;
  children: ReactNode;
}

export function RetainedRecordProvider({
  isLive,
  children,
}: RetainedRecordProviderProps): ReactNode {
  const snapshot = useRetainedValue(useOptionalSnapshot(), isLive);
  const evaluatedRecord = useRetainedValue(useEvaluatedRecord(), isLive);
  return (
    <RetainedSnapshotContext value={snapshot}>
      <RetainedEvaluationContext value={evaluatedRecord}>{children}</RetainedEvaluationContext>
    </RetainedSnapshotContext>
  );
}

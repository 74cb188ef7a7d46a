import { act } from '@testing-library/react-native';
import {
  buildAccountSnapshot,
  buildCustomLabValue,
  buildDraw,
  buildProfile,
  buildResult,
} from '@venula/domain/testing';
import { AppState } from 'react-native';
import { createInMemoryServices } from '../../../../../dev/stand-ins/in-memory/createInMemoryServices';
import { renderDataHook } from '../../../test/renderDataHook';
import {
  useAccountStatus,
  useCustomValueActions,
  useDrawActions,
  useEvaluatedRecord,
  useOverrideActions,
  useProfileActions,
  useSnapshot,
  useSyncStatus,
  useToday,
} from '..';

function useRecord() {
  return {
    snapshot: useSnapshot(),
    record: useEvaluatedRecord(),
    today: useToday(),
    ...useSyncStatus(),
    ...useDrawActions(),
    ...useOverrideActions(),
    ...useCustomValueActions(),
    ...useProfileActions(),
  };
}

async function renderRecord(fields) {
  const services = createInMemoryServices(buildAccountSnapshot(fields));
  const { result } = await renderDataHook(useRecord, services);
  const setIsConnected = (value) => act(() => services.connectivity.setIsConnected(value));
  return { result, setIsConnected, serverAccount: services.apiClient.accounts[0] };
}

function returnToForeground() {
  return act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
}

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => jest.useRealTimers());

it('changes a verdict with an override that is saved offline', async () => {
  const { result, setIsConnected } = await renderRecord({ draws: [buildDraw()] });
  await setIsConnected(false);

  await act(() =>
    result.current.saveOverride({ labValueId: 'ferritin', low: 100, high: null }, null),
  );

  expect(result.current.record.draws[0].measurements[0].verdict).toBe('low');
});

it('counts pending edits while offline', async () => {
  const { result, setIsConnected } = await renderRecord();
  await setIsConnected(false);

  await act(() => result.current.saveDraw(buildDraw(), null));

  expect(result.current).toMatchObject({ isOnline: false, pendingCount: 1 });
});

it('sends pending edits on reconnection', async () => {
  const { result, setIsConnected, serverAccount } = await renderRecord();
  await setIsConnected(false);
  await act(() => result.current.saveDraw(buildDraw({ reason: 'Offline' }), null));

  await setIsConnected(true);

  expect(serverAccount.snapshot.draws).toMatchObject([{ reason: 'Offline' }]);
  expect(result.current).toMatchObject({ isOnline: true, pendingCount: 0 });
});

it('refuses content that the API would refuse, and queues nothing', async () => {
  const { result } = await renderRecord();

  const save = result.current.saveOverride({ labValueId: 'ferritin', low: 9, high: 1 }, null);

  await expect(save).rejects.toThrow('low_not_below_high');
  expect(result.current.pendingCount).toBe(0);
});

it('removes the results and the pin of a custom value that is deleted offline', async () => {
  const customValue = buildCustomLabValue();
  const { result, setIsConnected } = await renderRecord({
    profile: buildProfile({ pinnedLabValueIds: [customValue.id] }),
    customValues: [customValue],
    draws: [
      buildDraw({ results: [buildResult({ labValueId: null, customLabValueId: customValue.id })] }),
    ],
  });
  await setIsConnected(false);

  await act(() => result.current.deleteCustomValue(customValue));

  expect(result.current.snapshot).toMatchObject({
    profile: { pinnedLabValueIds: [] },
    draws: [{ results: [] }],
  });
});

it('refetches the record on returning to the foreground', async () => {
  const { result, serverAccount } = await renderRecord();
  serverAccount.snapshot.draws.push(buildDraw());

  await returnToForeground();

  expect(result.current.record.draws).toHaveLength(1);
});

it('evaluates nothing again after a pin and a refetch', async () => {
  const { result } = await renderRecord({ draws: [buildDraw(), buildDraw()] });
  const { record } = result.current;

  await act(() => result.current.setPinned('ferritin', true));
  await act(() => result.current.refresh());

  expect(result.current.record).toBe(record);
});

it('follows the date past midnight', async () => {
  jest.useFakeTimers({ now: new Date(2026, 10, 18, 23, 59, 30) });
  const { result } = await renderRecord();

  await act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.today).toBe('2026-11-19');
});

it('fails to load an account that is neither cached nor reachable', async () => {
  const services = createInMemoryServices(buildAccountSnapshot());
  services.connectivity.setIsConnected(false);

  const { result } = await renderDataHook(useAccountStatus, services);

  expect(result.current.status).toBe('failed');
});

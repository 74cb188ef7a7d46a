import { act } from '@testing-library/react-native';

export async function disconnectDevice({ connectivity }) {
  await act(() => connectivity.setIsConnected(false));
}

/** Makes every later save fail before it is queued. */
export function failStorageWrites({ recordStorage }) {
  recordStorage.onChange = () => {
    throw new Error('storage is full');
  };
}

import type { Connectivity } from '@venula/mobile/ports';

export interface InMemoryConnectivity extends Connectivity {
  getIsConnected: () => boolean;
  setIsConnected: (isConnected: boolean) => void;
}

export function createInMemoryConnectivity(): InMemoryConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    getIsConnected: () => isConnected,
    setIsConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(isConnected);
    },
  };
}

export interface Connectivity {
  /** Reports the current state soon after the call, and then each change. Returns the unsubscriber. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}

export interface Connectivity {
  /**
   * Calls `listener` with the current state, then on every change. A network
   * connection does not imply that the server is reachable.
   * Returns the function that unsubscribes.
   */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

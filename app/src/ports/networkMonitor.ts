export interface NetworkMonitor {
  /** True on any network, with or without internet access, and when the state is unknown. */
  isConnected(): Promise<boolean>;
  /** The listener can receive the same value twice. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppLifecycle {
  /** True while the app is in the foreground. */
  isActive(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

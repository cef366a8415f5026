export interface Network {
  /** Resolves with false if the state cannot be read. */
  checkIsOnline(): Promise<boolean>;
  /** Reports connectivity changes. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

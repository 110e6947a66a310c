export interface Network {
  /** True until the system reports that there is no connection. */
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}

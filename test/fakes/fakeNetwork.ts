export function createFakeNetwork() {
  let isOnline = true;
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener();
    },
  };
}

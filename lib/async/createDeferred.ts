export interface Deferred {
  promise: Promise<void>;
  resolve(): void;
}

/** A promise that an event resolves. Hermes has no `Promise.withResolvers`. */
export function createDeferred(): Deferred {
  let resolve: () => void = () => undefined;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

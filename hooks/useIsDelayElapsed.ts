import { useEffect, useState } from 'react';

/** False until the component has been mounted for `delayMs`. */
export function useIsDelayElapsed(delayMs: number): boolean {
  const [isElapsed, setIsElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsElapsed(true), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
  return isElapsed;
}

import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Fix } from '@/lib/geo/fix';

import { useAppStateChange } from './useAppStateChange';
import { useSingleFlight } from './useSingleFlight';

export type GpsState =
  { status: 'idle' | 'locating' | 'denied' | 'noSignal' } | { status: 'located'; fix: Fix };

export interface GpsRequest {
  state: GpsState;
  /** Only a "Get GPS" button may call this. */
  start(): void;
}

/** The receiver stops when the component unmounts or the app moves to the background. */
export function useGps(onFix: (fix: Fix) => void): GpsRequest {
  const { gps } = useServices();
  const [state, setState] = useState<GpsState>({ status: 'idle' });
  const activeRequest = useRef<AbortController>(undefined);
  const isReceiving = useRef(false);

  useEffect(() => () => activeRequest.current?.abort(), []);
  useAppStateChange((status) => {
    // Android reports its permission dialog as the background, and that must not cancel.
    if (status === 'background' && isReceiving.current) activeRequest.current?.abort();
  });

  async function requestFix(signal: AbortSignal): Promise<GpsState> {
    try {
      if (!(await gps.requestAccess())) return { status: 'denied' };
      isReceiving.current = true;
      const fix = await gps.acquireFix(signal);
      if (fix) return { status: 'located', fix };
      return { status: signal.aborted ? 'idle' : 'noSignal' };
    } catch (error) {
      console.warn('Starting the location receiver failed', error);
      return { status: 'denied' };
    } finally {
      isReceiving.current = false;
    }
  }

  const start = useSingleFlight(async () => {
    activeRequest.current = new AbortController();
    setState({ status: 'locating' });
    const result = await requestFix(activeRequest.current.signal);
    setState(result);
    if (result.status === 'located') onFix(result.fix);
  });

  return { state, start };
}

import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { MapTiles } from '@/services/map/mapService';

/**
 * `tiles` is undefined while they load and if they are missing. A new color scheme loads them
 * again, which also remounts the map view and so drops the images that it has cached.
 */
export function useMapTiles(): { isLoading: boolean; tiles?: MapTiles } {
  const { map } = useServices();
  const { scheme } = useTheme();
  const [result, setResult] = useState<{ scheme: string; tiles?: MapTiles }>();

  useEffect(() => {
    let isCurrent = true;
    void map
      .loadTiles(scheme)
      .catch((error: unknown) => void console.warn('Loading the map tiles failed', error))
      .then((tiles) => isCurrent && setResult({ scheme, tiles }));
    return () => {
      isCurrent = false;
    };
  }, [map, scheme]);

  return result?.scheme === scheme
    ? { isLoading: false, tiles: result.tiles }
    : { isLoading: true };
}

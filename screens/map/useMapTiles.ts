import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLoadedValue } from '@/hooks/useLoadedValue';
import type { MapTiles } from '@/services/map/mapService';

/**
 * `tiles` is undefined while they load and if they are missing. A new color scheme loads them
 * again, which also remounts the map view and so drops the images that it has cached.
 */
export function useMapTiles(): { isLoading: boolean; tiles?: MapTiles } {
  const { map } = useServices();
  const { scheme } = useTheme();
  const loadTiles = useCallback(
    async () => ({ scheme, tiles: await map.loadTiles(scheme) }),
    [map, scheme],
  );
  const { value, hasFailed } = useLoadedValue(loadTiles, 'Loading the map tiles failed');
  const tiles = value?.scheme === scheme ? value.tiles : undefined;
  return { isLoading: !tiles && !hasFailed, tiles };
}

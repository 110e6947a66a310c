import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { normalizeBearing } from '@/lib/geo/angles';
import { calculateDeclination } from '@/lib/geo/declination';
import type { Coordinate } from '@/lib/model/values';

interface TrueHeading {
  /** Degrees clockwise from true north. It is undefined until the sensor has reported. */
  heading: number | undefined;
  isSensorMissing: boolean;
}

/** Corrects the compass by the declination at `coordinate`. Without one, the heading is magnetic. */
export function useTrueHeading(coordinate: Coordinate | undefined): TrueHeading {
  const { compass, getNow } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  const [magneticHeading, setMagneticHeading] = useState<number>();
  const declination = useMemo(
    () => (coordinate ? calculateDeclination(coordinate, getNow()) : 0),
    [coordinate, getNow],
  );

  useEffect(() => {
    void compass.isAvailable().then(setIsAvailable);
  }, [compass]);

  useEffect(() => {
    if (!isAvailable) return;
    // Whole degrees spare a render while the phone is still.
    return compass.watchHeading((heading) => setMagneticHeading(Math.round(heading)));
  }, [compass, isAvailable]);

  return {
    heading:
      magneticHeading === undefined ? undefined : normalizeBearing(magneticHeading + declination),
    isSensorMissing: isAvailable === false,
  };
}

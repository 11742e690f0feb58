import { useMemo } from 'react';
import type { Coordinates } from '../../../contracts/geo';
import {
  getCountryRegion,
  getRegionAround,
  type MapRegion,
} from '../utils/mapRegions';
import { useCountry } from './useAccount';

const SURROUNDINGS_RADIUS_M = 300;

/** Returns the streets around `position`, or the user's capital while there is no position. */
export function useRegionAround(
  position: Coordinates | null | undefined,
): MapRegion {
  const country = useCountry();
  return useMemo(
    () =>
      position
        ? getRegionAround(position, SURROUNDINGS_RADIUS_M)
        : getCountryRegion(country),
    [position, country],
  );
}

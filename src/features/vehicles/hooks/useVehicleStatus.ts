import { isMoving } from '../../../../contracts/fixes';
import { MINUTE_MS } from '../../../../contracts/time';
import { useHasPassed } from '../../../shared/hooks/useNow';
import type { Vehicle } from '../../../shared/types/documents';

const STALE_FIX_AGE_MS = 10 * MINUTE_MS;

/** Independent of parked mode. It changes to `offline` as time passes. */
export function useVehicleStatus({
  lastFix,
}: Vehicle): 'parked' | 'moving' | 'offline' {
  const isStale = useHasPassed(lastFix && lastFix.ts + STALE_FIX_AGE_MS);
  if (!lastFix || isStale) {
    return 'offline';
  }
  return isMoving(lastFix) ? 'moving' : 'parked';
}

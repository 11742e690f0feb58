import type { TFunction } from 'i18next';
import type { Trip } from '../../../shared/types/documents';

/** Returns null if neither end of the trip is inside a zone. */
export function describeEndpoints(
  { startZoneName, endZoneName }: Trip,
  t: TFunction,
): string | null {
  if (startZoneName) {
    return endZoneName
      ? `${startZoneName} → ${endZoneName}`
      : t('trips.fromZone', { zoneName: startZoneName });
  }
  return endZoneName && t('trips.toZone', { zoneName: endZoneName });
}

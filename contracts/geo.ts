import { distance } from '@turf/distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Returns the haversine distance in meters. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

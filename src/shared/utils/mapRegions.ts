import type { Country } from '../../../contracts/countries';
import type { Coordinates } from '../../../contracts/geo';
import type { MapCamera } from '../types/maps';

const EQUATOR_M = 40_075_017;
export const METERS_PER_DEGREE = EQUATOR_M / 360;
const WORLD_SIZE_AT_ZOOM_ZERO = 512;

/** An area that a map must show whole. */
export interface MapRegion {
  center: Coordinates;
  widthM: number;
  heightM: number;
}

export interface Size {
  width: number;
  height: number;
}

const CAPITAL_CENTERS: Record<Country, Coordinates> = {
  AR: { lat: -34.6037, lng: -58.3816 },
  CL: { lat: -33.4489, lng: -70.6693 },
  UY: { lat: -34.9011, lng: -56.1645 },
};

function getLatitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getRegionAround(
  { lat, lng }: Coordinates,
  radiusM: number,
): MapRegion {
  return { center: { lat, lng }, widthM: 2 * radiusM, heightM: 2 * radiusM };
}

/** The region to show when there is no position yet. */
export function getCountryRegion(country: Country): MapRegion {
  return getRegionAround(CAPITAL_CENTERS[country], 1000);
}

/** Returns the smallest region that holds every point, with its radius if it has one. */
export function getEnclosingRegion(
  points: (Coordinates & { radiusM?: number })[],
): MapRegion {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng, radiusM = 1 } of points) {
    const latRadius = radiusM / METERS_PER_DEGREE;
    const lngRadius = latRadius / getLatitudeScale(lat);
    south = Math.min(south, lat - latRadius);
    north = Math.max(north, lat + latRadius);
    west = Math.min(west, lng - lngRadius);
    east = Math.max(east, lng + lngRadius);
  }
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return {
    center,
    widthM: (east - west) * METERS_PER_DEGREE * getLatitudeScale(center.lat),
    heightM: (north - south) * METERS_PER_DEGREE,
  };
}

/** Returns the camera that fits `region` into `viewport`, with `margin` points on each side. */
export function fitCamera(
  { center, widthM, heightM }: MapRegion,
  viewport: Size,
  margin: number,
): MapCamera {
  const getUsableLength = (length: number) =>
    Math.max(length - 2 * margin, margin, 1);
  const metersPerPoint = Math.max(
    widthM / getUsableLength(viewport.width),
    heightM / getUsableLength(viewport.height),
  );
  const worldSize = (EQUATOR_M * getLatitudeScale(center.lat)) / metersPerPoint;
  return { center, zoom: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO) };
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (
    (EQUATOR_M * getLatitudeScale(center.lat)) /
    (WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom)
  );
}

/** Returns where `position` appears in a viewport that shows `camera`. */
export function projectPosition(
  position: Coordinates,
  camera: MapCamera,
  viewport: Size,
): { x: number; y: number } {
  const pointsPerDegree = METERS_PER_DEGREE / getMetersPerPoint(camera);
  return {
    x:
      viewport.width / 2 +
      (position.lng - camera.center.lng) *
        pointsPerDegree *
        getLatitudeScale(camera.center.lat),
    y:
      viewport.height / 2 -
      (position.lat - camera.center.lat) * pointsPerDegree,
  };
}

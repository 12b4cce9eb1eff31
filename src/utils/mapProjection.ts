// Fits a Mercator projection to a set of locations.
import { geoMercator, type GeoProjection } from 'd3-geo';

import type { Size, ViewPoint } from './floorPlanGeometry';
import { clampNumber } from './numbers';

/** Room for a pin and its label between a location and the view's edge. */
const FIT_PADDING = 56;
/** Mercator puts the poles at infinity. */
const MAX_LATITUDE = 80;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Beyond this scale the coastlines turn angular. */
const MAX_POINTS_PER_DEGREE = 80;
/** Locations within this many degrees are one city, which is shown with its region. */
const CITY_SPAN = 0.5;
const REGION_SPAN = 24;
const WORLD_CENTER = { lat: 25, lng: 10 };

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The centre, size and scale of a map. */
export interface MapViewport extends Coordinates, Size {
  /** Per degree of longitude. */
  pointsPerDegree: number;
}

export function createProjection(viewport: MapViewport): GeoProjection {
  return geoMercator()
    .rotate([-viewport.lng, 0])
    .center([0, viewport.lat])
    .scale(viewport.pointsPerDegree * DEGREES_PER_RADIAN)
    .translate([viewport.width / 2, viewport.height / 2]);
}

export function projectLocation(projection: GeoProjection, { lat, lng }: Coordinates): ViewPoint {
  const [x, y] = projection([lng, clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE)]) ?? [0, 0];
  return { x, y };
}

export function getLatitude(projection: GeoProjection, y: number): number {
  return projection.invert?.([0, y])?.[1] ?? 0;
}

/** Returns the shortest range that holds `longitudes`, which may cross the antimeridian. */
function findLongitudeRange(longitudes: readonly number[]): { west: number; span: number } {
  const sortedLongitudes = [...longitudes].sort((first, second) => first - second);
  return sortedLongitudes
    .map((west, index) => {
      const east = sortedLongitudes.at(index - 1) ?? west;
      return { west, span: east - west + (index === 0 ? 0 : 360) };
    })
    .reduce((shortest, range) => (range.span < shortest.span ? range : shortest));
}

/** Returns the viewport that shows all `locations`, or the world if there are none. */
export function fitMapViewport(locations: readonly Coordinates[], size: Size): MapViewport {
  if (locations.length === 0)
    return { ...size, ...WORLD_CENTER, pointsPerDegree: size.width / 360 };

  const { west, span: spanX } = findLongitudeRange(locations.map(({ lng }) => lng));
  const unitProjection = createProjection({ ...size, lat: 0, lng: 0, pointsPerDegree: 1 });
  const yValues = locations.map((location) => projectLocation(unitProjection, location).y);
  const top = Math.min(...yValues);
  const spanY = Math.max(...yValues) - top;

  const minSpan = Math.max(spanX, spanY) < CITY_SPAN ? REGION_SPAN : CITY_SPAN;
  const fitSpan = (length: number, span: number): number =>
    Math.max(length - 2 * FIT_PADDING, 1) / Math.max(span, minSpan);
  return {
    ...size,
    lng: west + spanX / 2,
    lat: getLatitude(unitProjection, top + spanY / 2),
    pointsPerDegree: Math.min(
      fitSpan(size.width, spanX),
      fitSpan(size.height, spanY),
      MAX_POINTS_PER_DEGREE,
    ),
  };
}

// The SVG paths of a map's land and graticule.
import { geoGraticule, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature } from 'topojson-client';

import { createProjection, getLatitude, type MapViewport } from './mapProjection';

/** Below this scale the 1:110m coastlines look the same as the 1:50m ones. */
const MIN_DETAILED_POINTS_PER_DEGREE = 6;
/** Leaves out Antarctica, which Mercator would draw larger than any other continent. */
const MIN_LAND_LATITUDE = -58;
const GRATICULE_STEPS = [1, 2, 5, 10, 15, 30];
const MIN_GRATICULE_SPACING = 56;

export type LandResolution = '110m' | '50m';

type Topology = Parameters<typeof feature>[0];
type Ring = number[][];

interface Bounds {
  west: number;
  east: number;
  south: number;
  north: number;
}

interface LandPolygon {
  rings: Ring[];
  bounds: Bounds;
}

// Required on first use, so that the app's start does not evaluate them.
const TOPOLOGY_LOADERS: Record<LandResolution, () => Topology> = {
  '110m': () => require('world-atlas/land-110m.json') as Topology,
  '50m': () => require('world-atlas/land-50m.json') as Topology,
};
const polygonCache: Partial<Record<LandResolution, LandPolygon[]>> = {};

function getRingBounds(ring: Ring): Bounds {
  const bounds = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  ring.forEach((position) => {
    const lng = position[0] ?? 0;
    const lat = position[1] ?? 0;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  });
  return bounds;
}

function decodePolygons(topology: Topology): LandPolygon[] {
  return Object.values(topology.objects)
    .map((object) => feature(topology, object))
    .flatMap((land) => ('features' in land ? land.features : [land]))
    .flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .map((rings) => ({ rings, bounds: getRingBounds(rings[0] ?? []) }));
}

function getViewBounds(viewport: MapViewport): Bounds {
  const projection = createProjection(viewport);
  const halfSpan = Math.min(viewport.width / viewport.pointsPerDegree / 2, 180);
  return {
    west: viewport.lng - halfSpan,
    east: viewport.lng + halfSpan,
    south: getLatitude(projection, viewport.height),
    north: getLatitude(projection, 0),
  };
}

/** The longitudes of `view` can exceed ±180, so `land` is also tried one turn to each side. */
function isLandInView(land: Bounds, view: Bounds): boolean {
  return (
    land.north >= Math.max(view.south, MIN_LAND_LATITUDE) &&
    land.south <= view.north &&
    [-360, 0, 360].some((turn) => land.east + turn >= view.west && land.west + turn <= view.east)
  );
}

function buildClippedPath(viewport: MapViewport, geometry: GeoPermissibleObjects): string {
  // The clip lies just outside the view, so that its edge is not stroked as a coastline.
  const projection = createProjection(viewport)
    .precision(0)
    .clipExtent([
      [-2, -2],
      [viewport.width + 2, viewport.height + 2],
    ]);
  return geoPath(projection).digits(1)(geometry) ?? '';
}

export function chooseLandResolution({ pointsPerDegree }: MapViewport): LandResolution {
  return pointsPerDegree < MIN_DETAILED_POINTS_PER_DEGREE ? '110m' : '50m';
}

/** Projecting is the main cost, so polygons that lie outside the view are dropped before it. */
export function buildLandPath(viewport: MapViewport, resolution: LandResolution): string {
  const polygons = (polygonCache[resolution] ??= decodePolygons(TOPOLOGY_LOADERS[resolution]()));
  const viewBounds = getViewBounds(viewport);
  const coordinates = polygons
    .filter(({ bounds }) => isLandInView(bounds, viewBounds))
    .map(({ rings }) => rings);
  return buildClippedPath(viewport, { type: 'MultiPolygon', coordinates });
}

/** Returns an empty path at a scale at which even the widest step would be dense. */
export function buildGraticulePath(viewport: MapViewport): string {
  const step = GRATICULE_STEPS.find(
    (degrees) => degrees * viewport.pointsPerDegree >= MIN_GRATICULE_SPACING,
  );
  if (step === undefined) return '';
  const { west, east, south, north } = getViewBounds(viewport);
  const graticule = geoGraticule()
    .extent([
      [west, south],
      [east, north],
    ])
    .stepMinor([step, step]);
  return buildClippedPath(viewport, graticule());
}

// Groups projects into pins, and places the pins' labels so that nothing overlaps.
import { findWorstSeverity } from './alarms';
import type { Size, ViewPoint } from './floorPlanGeometry';
import { createProjection, projectLocation, type MapViewport } from './mapProjection';
import { clampNumber, sumBy } from './numbers';
import { sizes } from '../theme/metrics';
import type { ProjectSummary, Severity } from '../types/api';

const PIN_RADII = { withCount: 16, plain: 9 };
const LABEL_GAP = 5;
// Estimates for Inter SemiBold and for CJK glyphs.
const NARROW_CHARACTER_WIDTH_EM = 0.62;
const WIDE_CHARACTER_PATTERN = /[A-Zmw\u2e80-\uffff]/g;

export interface MapPin extends ViewPoint {
  projects: ProjectSummary[];
  /** Several, where cities are too close together for a button each. */
  cities: string[];
  openAlarmCount: number;
  severity: Severity | undefined;
}

export interface Box extends ViewPoint, Size {}

interface Cluster extends ViewPoint {
  projects: ProjectSummary[];
  cities: string[];
}

function mergeClusters(clusters: readonly Cluster[]): Cluster {
  const projects = clusters.flatMap((cluster) => cluster.projects);
  const averageAxis = (axis: 'x' | 'y'): number =>
    sumBy(clusters, (cluster) => cluster[axis] * cluster.projects.length) / projects.length;
  const cities = clusters.flatMap((cluster) => cluster.cities);
  return { x: averageAxis('x'), y: averageAxis('y'), projects, cities };
}

function groupByCity(projects: readonly ProjectSummary[], viewport: MapViewport): Cluster[] {
  const projection = createProjection(viewport);
  const clusters = new Map<string, Cluster>();
  for (const project of projects) {
    const key = project.city.toLowerCase();
    const cluster = { ...projectLocation(projection, project), projects: [project], cities: [] };
    const city = clusters.get(key);
    clusters.set(
      key,
      city ? mergeClusters([city, cluster]) : { ...cluster, cities: [project.city] },
    );
  }
  return [...clusters.values()];
}

function getSquare({ x, y }: ViewPoint, radius: number): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Adds `cluster`, merged with each of `clusters` whose button would overlap its own. */
function addCluster(clusters: readonly Cluster[], cluster: Cluster): Cluster[] {
  const radius = sizes.touchTarget / 2;
  const neighbour = clusters.find((other) =>
    hasOverlap(getSquare(other, radius), getSquare(cluster, radius)),
  );
  if (!neighbour) return [...clusters, cluster];
  return addCluster(
    clusters.filter((other) => other !== neighbour),
    mergeClusters([neighbour, cluster]),
  );
}

function createPin(cluster: Cluster): MapPin {
  const countAlarms = (key: Severity | 'total'): number =>
    sumBy(cluster.projects, ({ alarmCounts }) => alarmCounts[key]);
  const severity = findWorstSeverity({
    alarm: countAlarms('alarm'),
    offline: countAlarms('offline'),
    warning: countAlarms('warning'),
  });
  return { ...cluster, openAlarmCount: countAlarms('total'), severity };
}

/** Returns the pins of `projects`, those with the most open alarms first. */
export function buildMapPins(projects: readonly ProjectSummary[], viewport: MapViewport): MapPin[] {
  // Merging depends on the order, which must not change as alarms come and go.
  const projectsBySize = [...projects].sort(
    (first, second) => second.floorArea - first.floorArea || (first.id < second.id ? -1 : 1),
  );
  return groupByCity(projectsBySize, viewport)
    .reduce<Cluster[]>(addCluster, [])
    .map(createPin)
    .sort((first, second) => second.openAlarmCount - first.openAlarmCount);
}

export function getPinRadius({ severity }: MapPin): number {
  return severity ? PIN_RADII.withCount : PIN_RADII.plain;
}

export function formatPinLabel({ cities: [city = '', ...otherCities] }: MapPin): string {
  return otherCities.length > 0 ? `${city} +${otherCities.length}` : city;
}

function estimateLabelSize(text: string, fontSize: number): Size {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const widthEm = wideCount + (text.length - wideCount) * NARROW_CHARACTER_WIDTH_EM;
  return {
    width: Math.ceil(widthEm * fontSize) + 2,
    height: Math.ceil(fontSize * 1.4),
  };
}

/** Returns the boxes below, above, to the right and to the left of `pin` that lie in `view`. */
function listLabelCandidates(pin: MapPin, label: Size, view: Size): Box[] {
  const distance = getPinRadius(pin) + LABEL_GAP;
  const maxX = view.width - label.width;
  const centeredX = clampNumber(pin.x - label.width / 2, 0, maxX);
  const centeredY = pin.y - label.height / 2;
  return [
    { x: centeredX, y: pin.y + distance },
    { x: centeredX, y: pin.y - distance - label.height },
    { x: pin.x + distance, y: centeredY },
    { x: pin.x - distance - label.width, y: centeredY },
  ]
    .filter(({ x, y }) => x >= 0 && x <= maxX && y >= 0 && y <= view.height - label.height)
    .map((corner) => ({ ...corner, ...label }));
}

/** Returns the box of each label. Earlier pins have priority, and one without room gets none. */
export function placeLabels(
  pins: readonly MapPin[],
  view: Size,
  fontSize: number,
): Map<MapPin, Box> {
  const occupiedBoxes = pins.map((pin) => getSquare(pin, getPinRadius(pin)));
  const labelBoxes = new Map<MapPin, Box>();
  for (const pin of pins) {
    const labelSize = estimateLabelSize(formatPinLabel(pin), fontSize);
    const box = listLabelCandidates(pin, labelSize, view).find(
      (candidate) => !occupiedBoxes.some((other) => hasOverlap(candidate, other)),
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    labelBoxes.set(pin, box);
  }
  return labelBoxes;
}

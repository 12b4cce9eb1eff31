import { buildLandPath, chooseLandResolution } from './mapPaths';
import { buildMapPins, formatPinLabel, hasOverlap, placeLabels } from './mapPins';
import { fitMapViewport } from './mapProjection';
import { buildProject } from '../../test/factories/core';

const VIEW = { width: 440, height: 570 };
const COORDINATES = {
  Shanghai: [31.2, 121.5],
  Suzhou: [31.3, 120.6],
  Beijing: [39.9, 116.4],
  Chengdu: [30.6, 104.1],
  London: [51.5, -0.1],
  Sydney: [-33.9, 151.2],
  Lima: [-12, -77],
  Suva: [-18.1, 178.4],
  Apia: [-13.8, -171.8],
  Pole: [90, 0],
};

function buildCityProject(city, fields = {}) {
  const [lat, lng] = COORDINATES[city];
  return buildProject({ id: city, city, lat, lng, ...fields });
}

function buildCityProjects(...cities) {
  return cities.map((city) => buildCityProject(city));
}

function buildPins(projects) {
  return buildMapPins(projects, fitMapViewport(projects, VIEW));
}

function countOverlaps(boxes) {
  return boxes.filter((box, index) => boxes.slice(0, index).some((other) => hasOverlap(box, other)))
    .length;
}

function parseRings(path) {
  return path
    .split('M')
    .slice(1)
    .map((ring) =>
      ring
        .replace('Z', '')
        .split('L')
        .map((point) => point.split(',').map(Number)),
    );
}

/** Applies the even-odd rule to the view's centre. */
function isCenterFilled(path) {
  const [x, y] = [VIEW.width / 2, VIEW.height / 2];
  const crossings = parseRings(path).flatMap((ring) =>
    ring.filter(([x1, y1], index) => {
      const [x2, y2] = ring.at(index - 1);
      return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
    }),
  );
  return crossings.length % 2 === 1;
}

const DENSE_PROJECTS = Array.from({ length: 200 }, (_, index) =>
  buildProject({
    id: `project-${index}`,
    city: `City ${index}`,
    lat: 22 + ((index * 7.31) % 20),
    lng: 103 + ((index * 3.77) % 19),
  }),
);

describe('pins', () => {
  test('a single project is at the centre', () => {
    expect(buildPins(buildCityProjects('Chengdu'))).toMatchObject([
      { x: expect.closeTo(220), y: expect.closeTo(285) },
    ]);
  });

  test.each([
    [['Shanghai', 'Beijing', 'Chengdu']],
    [['Shanghai', 'Suzhou']],
    [['Shanghai', 'London', 'Sydney', 'Lima']],
    [['Pole', 'London']],
  ])('each of %j has a whole button in the view', (cities) => {
    const visiblePins = buildPins(buildCityProjects(...cities)).filter(
      ({ x, y }) => Math.min(x, y, VIEW.width - x, VIEW.height - y) >= 24,
    );
    expect(visiblePins.map(formatPinLabel).sort()).toEqual([...cities].sort());
  });

  test('a map across the antimeridian is fitted the short way round', () => {
    expect(fitMapViewport(buildCityProjects('Suva', 'Apia'), VIEW).lng).toBeCloseTo(183.3);
  });

  test('the projects of a city share a pin with their total and worst severity', () => {
    const noAlarms = buildProject().alarmCounts;
    const projects = [
      buildCityProject('Shanghai', { alarmCounts: { ...noAlarms, warning: 4, total: 4 } }),
      buildProject({
        city: 'shanghai',
        lng: 120.8,
        alarmCounts: { ...noAlarms, offline: 1, total: 1 },
      }),
    ];
    expect(buildPins(projects)).toMatchObject([
      { cities: ['Shanghai'], openAlarmCount: 5, severity: 'offline' },
    ]);
  });

  test('cities that are too close for a button each share a pin', () => {
    const pins = buildPins(buildCityProjects('Suzhou', 'Chengdu', 'Shanghai'));
    expect(pins.map(formatPinLabel)).toEqual(['Chengdu', 'Shanghai +1']);
  });

  test('a dense map keeps every project, and no buttons overlap', () => {
    const pins = buildPins(DENSE_PROJECTS);
    expect(pins.flatMap(({ projects }) => projects)).toHaveLength(DENSE_PROJECTS.length);
    expect(countOverlaps(pins.map(({ x, y }) => ({ x, y, width: 48, height: 48 })))).toBe(0);
  });

  test.each([13, 19.5])('no labels overlap on a dense map at font size %d', (fontSize) => {
    const boxes = [...placeLabels(buildPins(DENSE_PROJECTS), VIEW, fontSize).values()];
    expect(boxes.length).toBeGreaterThan(5);
    expect(countOverlaps(boxes)).toBe(0);
  });
});

describe('land', () => {
  test.each([
    ['Chengdu', 30.6, 104.1, true],
    ['central Asia, with no coast in view', 48, 85, true],
    ['the Philippine Sea', 20, 132, false],
    ['Alaska, one turn to the east', 65, 208, true],
  ])('%s is drawn as land or sea correctly', (_name, lat, lng, isLand) => {
    const viewport = { ...VIEW, lat, lng, pointsPerDegree: 20 };
    expect(isCenterFilled(buildLandPath(viewport, '110m'))).toBe(isLand);
    expect(isCenterFilled(buildLandPath(viewport, '50m'))).toBe(isLand);
  });

  test('the land is clipped to the view', () => {
    const path = buildLandPath(fitMapViewport(buildCityProjects('Shanghai'), VIEW), '50m');
    const coordinates = parseRings(path).flat(2);
    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([-2, VIEW.height + 2]);
  });

  test('without projects, the world is drawn at the coarse resolution', () => {
    const viewport = fitMapViewport([], VIEW);
    expect(viewport.pointsPerDegree * 360).toBeCloseTo(VIEW.width);
    expect(chooseLandResolution(viewport)).toBe('110m');
  });
});

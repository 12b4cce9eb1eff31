import {
  convertToPlanPosition,
  convertToViewPoint,
  EDGE_MARGIN,
  findNearestMarker,
  getCenter,
  getFittedSize,
  getPreviewViewport,
  isOnPlan,
  MAX_ZOOM,
  panViewport,
  revealPosition,
  stepZoom,
  WHOLE_PLAN_VIEWPORT,
  zoomViewport,
} from './floorPlanGeometry';
import { stackFloors } from './floorPlanSection';

const plan = { width: 2000, height: 1000 };
const sizes = { plan, view: { width: 424, height: 324 } };
const center = getCenter(sizes.view);
const zoomedViewport = { zoom: 4, offsetX: 0.6, offsetY: -0.4 };
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

function expectPoint(actual, { x, y }) {
  expect(actual).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
}

function expectWholePin({ x, y }, view) {
  expect(Math.min(x, view.width - x, view.height - y)).toBeGreaterThan(22);
  expect(y).toBeGreaterThan(46);
}

test.each([
  [plan, { width: 400, height: 200 }],
  [
    { width: 100, height: 200 },
    { width: 150, height: 300 },
  ],
])('a plan of %j is fitted whole, in proportion', (planSize, expectedSize) => {
  expect(getFittedSize({ ...sizes, plan: planSize })).toEqual(expectedSize);
});

test('a position is a fraction of the image, not of the view', () => {
  expectPoint(convertToViewPoint(sizes, WHOLE_PLAN_VIEWPORT, { x: 0.25, y: 0 }), { x: 112, y: 62 });
});

test('a tap on a zoomed plan is drawn where it was made', () => {
  const point = { x: 37, y: 290 };
  const position = convertToPlanPosition(sizes, zoomedViewport, point);
  expectPoint(convertToViewPoint(sizes, zoomedViewport, position), point);
});

test('a tap beside the image is not on the plan', () => {
  expect(isOnPlan(convertToPlanPosition(sizes, WHOLE_PLAN_VIEWPORT, { x: 200, y: 61 }))).toBe(
    false,
  );
});

test('a resized view keeps the same spot at its centre', () => {
  const view = { width: 900, height: 380 };
  expectPoint(
    convertToPlanPosition({ plan, view }, zoomedViewport, getCenter(view)),
    convertToPlanPosition(sizes, zoomedViewport, center),
  );
});

test('a pinch keeps the spot between the fingers', () => {
  const anchor = { x: 100, y: 120 };
  expectPoint(
    convertToPlanPosition(sizes, zoomViewport(sizes, zoomedViewport, 1.5, anchor), anchor),
    convertToPlanPosition(sizes, zoomedViewport, anchor),
  );
});

test.each([
  [100, MAX_ZOOM],
  [0.01, 1],
])('a pinch by %d stops at zoom %d', (factor, expectedZoom) => {
  expect(zoomViewport(sizes, zoomedViewport, factor, center).zoom).toBe(expectedZoom);
});

test('a pan stops when an edge of the plan is a margin into the view', () => {
  const viewport = panViewport(sizes, zoomedViewport, { x: 9000, y: 9000 });
  expectPoint(convertToViewPoint(sizes, viewport, CORNERS[0]), { x: EDGE_MARGIN, y: EDGE_MARGIN });
});

test('the zoom button centres a pin that is in view', () => {
  const pin = { x: 0.3, y: 0.6 };
  expectPoint(convertToViewPoint(sizes, stepZoom(sizes, WHOLE_PLAN_VIEWPORT, 4, pin), pin), center);
});

test('the zoom button does not jump to a pin that is out of view', () => {
  expectPoint(
    convertToPlanPosition(sizes, stepZoom(sizes, zoomedViewport, 2, CORNERS[1]), center),
    convertToPlanPosition(sizes, zoomedViewport, center),
  );
});

test('zooming out fully centres the plan', () => {
  expect(stepZoom(sizes, zoomedViewport, 1 / MAX_ZOOM, undefined)).toEqual(WHOLE_PLAN_VIEWPORT);
});

test.each(CORNERS)('a pin at %j can be shown whole', (position) => {
  const viewport = revealPosition(sizes, zoomedViewport, position);
  expectWholePin(convertToViewPoint(sizes, viewport, position), sizes.view);
});

test.each(CORNERS)('the preview of a tall plan shows a pin at %j', (position) => {
  const tallSizes = { plan: { width: 600, height: 1000 }, view: { width: 550, height: 200 } };
  const viewport = getPreviewViewport(tallSizes, position);
  expectWholePin(convertToViewPoint(tallSizes, viewport, position), tallSizes.view);
});

test.each([
  [215, 'left'],
  [228, 'right'],
  [270, undefined],
])('a tap at x = %d finds the marker %s', (x, expectedId) => {
  const markers = [
    { id: 'left', position: { x: 0.5, y: 0.5 } },
    { id: 'right', position: { x: 0.55, y: 0.5 } },
  ];
  const point = { x, y: center.y };
  expect(findNearestMarker(sizes, WHOLE_PLAN_VIEWPORT, markers, point, 24)?.id).toBe(expectedId);
});

test('the section of a tower fills its height and keeps the marked floor visible', () => {
  const rows = stackFloors(
    Array.from({ length: 120 }, (_, index) => index + 1),
    60,
    100,
  );
  expect(rows.at(-1).top).toBeCloseTo(0);
  expect(rows[59].height).toBe(8);
});

test('the section of a single floor stands on the bottom edge', () => {
  expect(stackFloors([1], 1, 300)).toEqual([{ floor: 1, top: 260, height: 40 }]);
});

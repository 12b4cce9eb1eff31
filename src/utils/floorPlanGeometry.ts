// Where a floor plan and the positions on it lie in a view, at any zoom and view size.
import { clampNumber } from './numbers';

export const MAX_ZOOM = 8;
/** The space around a whole plan. */
const FIT_PADDING = 12;
/** How far a plan's edge can move into the view, so that a pin on that edge is shown whole. */
export const EDGE_MARGIN = 64;

export interface Size {
  width: number;
  height: number;
}

/** Coordinates in points, from the top left corner of a view. */
export interface ViewPoint {
  x: number;
  y: number;
}

/** Fractions of a plan's width and height, from its top left corner. */
export interface PlanPosition {
  x: number;
  y: number;
}

export interface PlanSizes {
  plan: Size;
  view: Size;
}

/** It holds no length in points, so it shows the same spot after the view is resized. */
export interface PlanViewport<Value = number> {
  /** 1 shows the whole plan. */
  zoom: Value;
  /** From the view's centre to the plan's, in fractions of the plan's size at zoom 1. */
  offsetX: Value;
  offsetY: Value;
}

export const WHOLE_PLAN_VIEWPORT: PlanViewport = { zoom: 1, offsetX: 0, offsetY: 0 };

/** Returns the plan's size at zoom 1. */
export function getFittedSize({ plan, view }: PlanSizes): Size {
  const scale = Math.min(
    Math.max(view.width - 2 * FIT_PADDING, 1) / plan.width,
    Math.max(view.height - 2 * FIT_PADDING, 1) / plan.height,
  );
  return { width: plan.width * scale, height: plan.height * scale };
}

export function getCenter({ width, height }: Size): ViewPoint {
  return { x: width / 2, y: height / 2 };
}

export function convertToViewPoint(
  sizes: PlanSizes,
  { zoom, offsetX, offsetY }: PlanViewport,
  position: PlanPosition,
): ViewPoint {
  const { width, height } = getFittedSize(sizes);
  const center = getCenter(sizes.view);
  return {
    x: center.x + (offsetX + (position.x - 0.5) * zoom) * width,
    y: center.y + (offsetY + (position.y - 0.5) * zoom) * height,
  };
}

/** The inverse of `convertToViewPoint`. For a `point` beside the plan, `isOnPlan` is false. */
export function convertToPlanPosition(
  sizes: PlanSizes,
  { zoom, offsetX, offsetY }: PlanViewport,
  point: ViewPoint,
): PlanPosition {
  const { width, height } = getFittedSize(sizes);
  const center = getCenter(sizes.view);
  return {
    x: 0.5 + ((point.x - center.x) / width - offsetX) / zoom,
    y: 0.5 + ((point.y - center.y) / height - offsetY) / zoom,
  };
}

export function isOnPlan({ x, y }: PlanPosition): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Moves the plan by `distance`, but no edge further than `EDGE_MARGIN` into the view. */
export function panViewport(
  sizes: PlanSizes,
  { zoom, offsetX, offsetY }: PlanViewport,
  distance: ViewPoint,
): PlanViewport {
  const fittedSize = getFittedSize(sizes);
  function moveOffset(offset: number, change: number, axis: keyof Size): number {
    const overflow = (fittedSize[axis] * zoom - sizes.view[axis]) / 2;
    const limit = Math.max(overflow + EDGE_MARGIN, 0) / fittedSize[axis];
    return clampNumber(offset + change / fittedSize[axis], -limit, limit);
  }
  return {
    zoom,
    offsetX: moveOffset(offsetX, distance.x, 'width'),
    offsetY: moveOffset(offsetY, distance.y, 'height'),
  };
}

function alignPosition(
  sizes: PlanSizes,
  viewport: PlanViewport,
  position: PlanPosition,
  target: ViewPoint,
): PlanViewport {
  const point = convertToViewPoint(sizes, viewport, position);
  return panViewport(sizes, viewport, { x: target.x - point.x, y: target.y - point.y });
}

/** Multiplies the zoom by `factor`, and puts the spot that is under `anchor` at `target`. */
export function zoomViewport(
  sizes: PlanSizes,
  viewport: PlanViewport,
  factor: number,
  anchor: ViewPoint,
  target = anchor,
): PlanViewport {
  const zoom = clampNumber(viewport.zoom * factor, 1, MAX_ZOOM);
  const position = convertToPlanPosition(sizes, viewport, anchor);
  return alignPosition(sizes, { ...viewport, zoom }, position, target);
}

/** Zooms for a button: towards `pin` while it is in view, and otherwise about the view's centre. */
export function stepZoom(
  sizes: PlanSizes,
  viewport: PlanViewport,
  factor: number,
  pin: PlanPosition | undefined,
): PlanViewport {
  if (viewport.zoom * factor <= 1) return revealPosition(sizes, WHOLE_PLAN_VIEWPORT, pin);
  const center = getCenter(sizes.view);
  const point = pin ? convertToViewPoint(sizes, viewport, pin) : center;
  const isInView =
    Math.abs(point.x - center.x) <= center.x && Math.abs(point.y - center.y) <= center.y;
  return zoomViewport(sizes, viewport, factor, isInView ? point : center, center);
}

/** Pans as little as possible to show the whole of a pin at `position`. */
export function revealPosition(
  sizes: PlanSizes,
  viewport: PlanViewport,
  position: PlanPosition | undefined,
): PlanViewport {
  if (!position) return viewport;
  const { x, y } = convertToViewPoint(sizes, viewport, position);
  // A pin stands above its position, so it needs more room at the top.
  return alignPosition(sizes, viewport, position, {
    x: clampNumber(x, EDGE_MARGIN / 2, sizes.view.width - EDGE_MARGIN / 2),
    y: clampNumber(y, EDGE_MARGIN, sizes.view.height - EDGE_MARGIN / 2),
  });
}

/** Returns the viewport in which the plan fills the view's width and `position` is shown. */
export function getPreviewViewport(sizes: PlanSizes, position: PlanPosition): PlanViewport {
  const fittedSize = getFittedSize(sizes);
  const zoom = clampNumber((sizes.view.width - 2 * FIT_PADDING) / fittedSize.width, 1, MAX_ZOOM);
  const maxOffset = (zoom - 1) / 2;
  const offsetY = clampNumber((0.5 - position.y) * zoom, -maxOffset, maxOffset);
  return revealPosition(sizes, { zoom, offsetX: 0, offsetY }, position);
}

export function findNearestMarker<Marker extends { position: PlanPosition }>(
  sizes: PlanSizes,
  viewport: PlanViewport,
  markers: readonly Marker[],
  point: ViewPoint,
  maxDistance: number,
): Marker | undefined {
  function measureDistance({ position }: Marker): number {
    const { x, y } = convertToViewPoint(sizes, viewport, position);
    return Math.hypot(x - point.x, y - point.y);
  }
  return markers
    .filter((marker) => measureDistance(marker) <= maxDistance)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

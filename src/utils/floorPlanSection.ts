// The layout of a building's section, which stands in for a missing floor plan.
const MAX_FLOOR_HEIGHT = 40;
/** The least share of the height for the marked floor, which keeps it visible in a tower. */
const MIN_MARKED_SHARE = 0.08;

export interface SectionRow {
  floor: number;
  top: number;
  height: number;
}

/** Stacks `floors`, given from the lowest up, on the bottom edge of a box of `height`. */
export function stackFloors(
  floors: readonly number[],
  markedFloor: number,
  height: number,
): SectionRow[] {
  const markedShare = Math.max(1 / floors.length, MIN_MARKED_SHARE);
  const markedHeight = Math.min(height * markedShare, MAX_FLOOR_HEIGHT);
  const otherHeight = Math.min((height - markedHeight) / (floors.length - 1), MAX_FLOOR_HEIGHT);
  let top = height;
  return floors.map((floor) => {
    const rowHeight = floor === markedFloor ? markedHeight : otherHeight;
    top -= rowHeight;
    return { floor, top, height: rowHeight };
  });
}

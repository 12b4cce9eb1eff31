import type { BuildingRead } from '../types/api';

/** Returns the floors of a building from the lowest up. The floor above B1 is 1F. */
export function listFloors({
  floors,
  basementFloorCount,
}: Pick<BuildingRead, 'floors' | 'basementFloorCount'>): number[] {
  return Array.from(
    { length: basementFloorCount + 1 + floors },
    (_, index) => index - basementFloorCount,
  ).filter((floor) => floor !== 0);
}

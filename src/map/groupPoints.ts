import { getWrappedOffset, type WorldPoint } from './projection';

/**
 * Returns the group of each point, at that point's index. A point joins an earlier group that is
 * within `spacing` on both axes; otherwise `createGroup` starts one at its position. Groups are
 * therefore at least `spacing` apart, across the antimeridian too. Runs in linear time.
 */
export function groupPoints<Point extends WorldPoint, Group extends WorldPoint>(
  points: readonly Point[],
  spacing: number,
  createGroup: (point: Point, index: number) => Group,
): Group[] {
  // A whole number of cells spans the world. Each is at least `spacing` wide and has one group at most.
  const columnCount = Math.max(1, Math.floor(1 / spacing));
  const groupsByCell = new Map<number, Group>();

  function getCellKey(column: number, row: number): number {
    return row * columnCount + ((column + columnCount) % columnCount);
  }

  function findNearestGroup(point: Point, column: number, row: number): Group | undefined {
    let nearestGroup: Group | undefined;
    let nearestDistance = spacing;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      for (let columnOffset = -1; columnOffset <= 1; columnOffset++) {
        const group = groupsByCell.get(getCellKey(column + columnOffset, row + rowOffset));
        const distance = group ? getChebyshevDistance(group, point) : Infinity;
        if (distance < nearestDistance) {
          nearestGroup = group;
          nearestDistance = distance;
        }
      }
    }
    return nearestGroup;
  }

  return points.map((point, index) => {
    const column = Math.floor(point.x * columnCount);
    const row = Math.floor(point.y * columnCount);
    const cellKey = getCellKey(column, row);
    let group = groupsByCell.get(cellKey) ?? findNearestGroup(point, column, row);
    if (group === undefined) {
      group = createGroup(point, index);
      groupsByCell.set(cellKey, group);
    }
    return group;
  });
}

function getChebyshevDistance(first: WorldPoint, second: WorldPoint): number {
  return Math.max(Math.abs(getWrappedOffset(first.x, second.x)), Math.abs(first.y - second.y));
}

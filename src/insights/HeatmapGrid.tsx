import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shiftDayStart } from '../entries/days';
import { useFormatters } from '../i18n/useFormatters';
import { useThemeColors } from '../ui/theme';
import { DAYS_PER_WEEK } from '../utils/timeUnits';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';
import { MAX_LEVEL, type HeatmapCell, type HeatmapSection } from './heatmap';
import { useHeatmapFills } from './useHeatmapFills';

export const WEEKDAY_GUTTER_WIDTH = 30;
const LABELED_ROWS = [1, 3, 5];

/** The size of a cell with its margin, in viewBox units. The paths start at its top left corner. */
const CELL_UNITS = 20;
const SQUARE_PATH =
  'm6 1.5h8a4.5 4.5 0 0 1 4.5 4.5v8a4.5 4.5 0 0 1 -4.5 4.5h-8a4.5 4.5 0 0 1 -4.5 -4.5v-8a4.5 4.5 0 0 1 4.5 -4.5z';
const DOT_PATH = 'm7.5 10a2.5 2.5 0 0 1 5 0a2.5 2.5 0 0 1 -5 0z';

function joinCellPaths(cells: readonly HeatmapCell[], cellPath: string): string {
  return cells
    .map(({ column, row }) => `M${column * CELL_UNITS} ${row * CELL_UNITS}${cellPath}`)
    .join('');
}

/** Returns the cell at a position in points from the grid's top left corner. */
export function findCellAt(
  { cells }: HeatmapSection,
  cellSize: number,
  position: { x: number; y: number },
): HeatmapCell | undefined {
  const column = Math.floor((position.x - WEEKDAY_GUTTER_WIDTH) / cellSize);
  const row = Math.floor((position.y - CHART_LABEL_HEIGHT) / cellSize);
  return cells.find((cell) => cell.column === column && cell.row === row);
}

interface HeatmapGridProps {
  section: HeatmapSection;
  columnCount: number;
  /** The size of a cell with its margin, in points. */
  cellSize: number;
  selectedCell: HeatmapCell | undefined;
}

/** Draws one path per level, since a native view per day would make the tab slow to open. */
export function HeatmapGrid({
  section,
  columnCount,
  cellSize,
  selectedCell,
}: HeatmapGridProps): ReactNode {
  const colors = useThemeColors();
  const fills = useHeatmapFills();
  const { formatMonth, formatWeekday } = useFormatters();
  const { range, cells, monthLabels } = section;
  const paths = useMemo(() => {
    const selectCells = (level: number | null): HeatmapCell[] =>
      cells.filter((cell) => cell.level === level);
    return {
      untracked: joinCellPaths(selectCells(null), DOT_PATH),
      levels: Array.from({ length: MAX_LEVEL + 1 }, (_, level) =>
        joinCellPaths(selectCells(level), SQUARE_PATH),
      ),
    };
  }, [cells]);
  const firstRow = cells[0]?.row ?? 0;

  return (
    <View style={{ paddingLeft: WEEKDAY_GUTTER_WIDTH, paddingTop: CHART_LABEL_HEIGHT }}>
      <Svg
        width={columnCount * cellSize}
        height={DAYS_PER_WEEK * cellSize}
        viewBox={`0 0 ${columnCount * CELL_UNITS} ${DAYS_PER_WEEK * CELL_UNITS}`}
      >
        <Path d={paths.untracked} fill={colors.divider} />
        {paths.levels.map((path, level) => (
          <Path key={level} d={path} {...fills[level]} />
        ))}
        {selectedCell && (
          <Path
            d={joinCellPaths([selectedCell], SQUARE_PATH)}
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
          />
        )}
      </Svg>
      {monthLabels.map(({ column, timestamp }) => (
        <ChartLabel
          key={timestamp}
          text={formatMonth(timestamp)}
          x={WEEKDAY_GUTTER_WIDTH + column * cellSize}
          y={CHART_LABEL_HEIGHT / 2}
          align="left"
          color="text"
        />
      ))}
      {LABELED_ROWS.map((row) => (
        <ChartLabel
          key={row}
          text={formatWeekday(shiftDayStart(range.start, row - firstRow))}
          x={0}
          y={CHART_LABEL_HEIGHT + (row + 0.5) * cellSize}
          align="left"
        />
      ))}
    </View>
  );
}

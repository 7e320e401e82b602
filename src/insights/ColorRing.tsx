import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { StoolColor } from '../entries/entry';
import { countGroupEntries, type Breakdown } from '../statistics/breakdown';
import { buildStickerLayers } from '../stickers/stickerLayers';
import { LIGHT_COLORS } from '../ui/tokens';

const SIZE = 84;
const RING_WIDTH = 15;
const BORDER_WIDTH = 2.5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2 - BORDER_WIDTH;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none' };

function getStickerFill(color: StoolColor): string | undefined {
  return buildStickerLayers({ shape: null, color }).find(({ name }) => name === 'surface')?.fill;
}

/** A decorative ring chart. Its cream border keeps black visible in the dark theme. */
export function ColorRing({ breakdown }: { breakdown: Breakdown<StoolColor> }): ReactNode {
  const groups = breakdown.groups.filter((group) => group.entries.length > 0);
  const lengthPerEntry = CIRCUMFERENCE / breakdown.recordedCount;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle {...CIRCLE} stroke={LIGHT_COLORS.track} strokeWidth={RING_WIDTH + 2 * BORDER_WIDTH} />
      {groups.map(({ key, entries }, index) => {
        const startFraction = countGroupEntries(groups.slice(0, index)) / breakdown.recordedCount;
        return (
          <Circle
            key={key}
            {...CIRCLE}
            stroke={getStickerFill(key)}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[entries.length * lengthPerEntry, CIRCUMFERENCE]}
            transform={`rotate(${startFraction * 360 - 90} ${CENTER} ${CENTER})`}
          />
        );
      })}
    </Svg>
  );
}

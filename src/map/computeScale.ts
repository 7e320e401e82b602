const METERS_PER_UNIT = { meters: 1, kilometers: 1000, feet: 0.3048, miles: 1609.344 };
const UNITS = { metric: ['meters', 'kilometers'], imperial: ['feet', 'miles'] } as const;
const MAX_BAR_WIDTH = 96;

export interface Scale {
  distance: number;
  unit: keyof typeof METERS_PER_UNIT;
  /** The length of `distance` on the screen, in points. */
  width: number;
}

/** Returns the longest distance of the form 1, 2 or 5 × 10ⁿ that fits in MAX_BAR_WIDTH. */
export function computeScale(metersPerPoint: number, system: keyof typeof UNITS): Scale {
  const [smallUnit, largeUnit] = UNITS[system];
  const maxMeters = MAX_BAR_WIDTH * metersPerPoint;
  const unit = maxMeters < METERS_PER_UNIT[largeUnit] ? smallUnit : largeUnit;
  const maxDistance = maxMeters / METERS_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistance) ?? 1);
  return { distance, unit, width: (MAX_BAR_WIDTH * distance) / maxDistance };
}

import { isNightHour } from '../entries/timeOfDay';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export interface SkyPalette {
  gradient: readonly [string, string, string];
  /** The colour of the sun or the moon. */
  light: string;
  farHill: string;
  nearHill: string;
  text: string;
  isDark: boolean;
}

const DARK_TEXT = { text: '#453E35', isDark: false };
const LIGHT_TEXT = { text: '#F7F0E4', isDark: true };

const NIGHT_SKY: SkyPalette = {
  gradient: ['#2F2C40', '#6B4A4E', '#C98A6B'],
  light: '#F6DDAE',
  farHill: '#5E4F60',
  nearHill: '#454055',
  ...LIGHT_TEXT,
};

export const LIGHT_THEME_SKIES: Record<DayPeriod, SkyPalette> = {
  morning: {
    gradient: ['#DFEDE9', '#F3E3CB', '#F2C9A2'],
    light: '#FFF9E8',
    farHill: '#C2D0B4',
    nearHill: '#9DB594',
    ...DARK_TEXT,
  },
  afternoon: {
    gradient: ['#CDE3E4', '#EFDFBE', '#EBC493'],
    light: '#FFFAEA',
    farHill: '#C9CB9E',
    nearHill: '#A8B583',
    ...DARK_TEXT,
  },
  evening: {
    gradient: ['#DCCFE0', '#F4CDB4', '#EFA982'],
    light: '#FFEBC4',
    farHill: '#C4A995',
    nearHill: '#9C9A80',
    ...DARK_TEXT,
  },
  night: NIGHT_SKY,
};

/** Dimmed daytime skies, so that the dark theme never fills half of the screen with light. */
export const DARK_THEME_SKIES: Record<DayPeriod, SkyPalette> = {
  morning: {
    gradient: ['#2A3A44', '#525C5E', '#C29B78'],
    light: '#F6E3BC',
    farHill: '#5A6B5E',
    nearHill: '#43564A',
    ...LIGHT_TEXT,
  },
  afternoon: {
    gradient: ['#27404E', '#4E6164', '#BE9F70'],
    light: '#F8E7BE',
    farHill: '#656E54',
    nearHill: '#4C5942',
    ...LIGHT_TEXT,
  },
  evening: {
    gradient: ['#3A3350', '#77505A', '#D98F66'],
    light: '#F7CE96',
    farHill: '#70575A',
    nearHill: '#524A4E',
    ...LIGHT_TEXT,
  },
  night: NIGHT_SKY,
};

export function getDayPeriod(hour: number): DayPeriod {
  if (isNightHour(hour)) {
    return 'night';
  }
  if (hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour >= AFTERNOON_START_HOUR ? 'afternoon' : 'morning';
}

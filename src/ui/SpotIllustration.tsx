import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const SPOT_ASPECT_RATIO = 4 / 3;

const SOURCES = {
  backup: require('../../assets/illustrations/spots/backup.svg'),
  calendar: require('../../assets/illustrations/spots/calendar.svg'),
  error: require('../../assets/illustrations/spots/error.svg'),
  facts: require('../../assets/illustrations/spots/facts.svg'),
  import: require('../../assets/illustrations/spots/import.svg'),
  insights: require('../../assets/illustrations/spots/insights.svg'),
  lock: require('../../assets/illustrations/spots/lock.svg'),
  log: require('../../assets/illustrations/spots/log.svg'),
  map: require('../../assets/illustrations/spots/map.svg'),
  report: require('../../assets/illustrations/spots/report.svg'),
  search: require('../../assets/illustrations/spots/search.svg'),
  sync: require('../../assets/illustrations/spots/sync.svg'),
  timer: require('../../assets/illustrations/spots/timer.svg'),
};

export type SpotName = keyof typeof SOURCES;

export function SpotIllustration({
  name,
  width = 160,
}: {
  name: SpotName;
  width?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={SOURCES[name]}
        contentFit="contain"
        style={{ width, height: width / SPOT_ASPECT_RATIO }}
      />
    </View>
  );
}

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../clock/useClock';
import { IdleMotion } from '../scene/IdleMotion';
import { MINUTE_MS } from '../utils/timeUnits';
import { getSceneState, type SceneState } from './sceneState';

const ASPECT_RATIO = 200 / 160;

const SOURCES: Record<SceneState, { day: number; night: number }> = {
  welcome: {
    day: require('../../assets/illustrations/home/welcome.svg'),
    night: require('../../assets/illustrations/home/welcome-night.svg'),
  },
  longGap: {
    day: require('../../assets/illustrations/home/long-gap.svg'),
    night: require('../../assets/illustrations/home/long-gap-night.svg'),
  },
  noneToday: {
    day: require('../../assets/illustrations/home/none-today.svg'),
    night: require('../../assets/illustrations/home/none-today-night.svg'),
  },
  oneToday: {
    day: require('../../assets/illustrations/home/one-today.svg'),
    night: require('../../assets/illustrations/home/one-today-night.svg'),
  },
  severalToday: {
    day: require('../../assets/illustrations/home/several-today.svg'),
    night: require('../../assets/illustrations/home/several-today-night.svg'),
  },
};

interface SceneIllustrationProps {
  todayCount: number;
  lastEntryAt: number | undefined;
  isNight: boolean;
  height: number;
}

export function SceneIllustration({
  todayCount,
  lastEntryAt,
  isNight,
  height,
}: SceneIllustrationProps): ReactNode {
  const { t } = useTranslation();
  const state = getSceneState(todayCount, lastEntryAt, useNow(MINUTE_MS));
  const scene = t(`home.scene.${state}`);
  return (
    <IdleMotion
      accessible
      role="img"
      aria-label={isNight ? t('home.scene.night', { scene }) : scene}
      transform={[{ scaleY: 1.02 }]}
      durationMs={2200}
      style={styles.illustration}
    >
      <Image
        source={SOURCES[state][isNight ? 'night' : 'day']}
        contentFit="contain"
        style={{ height, width: height * ASPECT_RATIO }}
      />
    </IdleMotion>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', right: '4%', bottom: 6, transformOrigin: 'bottom' },
});

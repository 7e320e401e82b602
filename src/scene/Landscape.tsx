import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { IdleMotion } from './IdleMotion';
import type { DayPeriod } from './skies';
import type { Sky } from './useSky';

const FAR_HILL_PATH = 'M0 34 C50 6 110 4 170 30 C230 54 300 30 390 14 V140 H0 Z';
const NEAR_HILL_PATH = 'M0 84 C70 92 140 76 210 60 C280 44 340 48 390 64 V140 H0 Z';
const MOON_PATH =
  'M62 36 C48 36 37 47 37 60 C37 74 48 84 61 84 C70 84 78 79 82 71 C64 76 50 54 62 36 Z';
const CLOUD_PATH =
  'M14 30 C3 30 3 16 14 16 C15 4 33 1 39 11 C47 7 56 12 55 19 C65 18 66 30 56 30 Z';

const STARS = [
  { x: '6%', y: '2%', radius: 1.1 },
  { x: '31%', y: '1%', radius: 0.9 },
  { x: '45%', y: '3%', radius: 1.4 },
  { x: '60%', y: '3%', radius: 1 },
  { x: '19%', y: '4%', radius: 1.2 },
  { x: '72%', y: '1%', radius: 1.5 },
  { x: '97%', y: '4%', radius: 1 },
  { x: '96%', y: '40%', radius: 1.3 },
  { x: '2%', y: '36%', radius: 1 },
];

const LIGHT_POSITIONS: Record<DayPeriod, ViewStyle> = {
  morning: { right: 4, top: 0 },
  afternoon: { right: 4, top: -18 },
  evening: { right: -14, bottom: 82 },
  night: { right: 4, top: -14 },
};

function SunOrMoon({ sky }: { sky: Sky }): ReactNode {
  const haloOpacity = sky.isDark ? 0.07 : 0.24;
  return (
    <View style={[styles.layer, LIGHT_POSITIONS[sky.period]]}>
      <Svg width={120} height={120}>
        <Circle cx={60} cy={60} r={52} fill={sky.light} opacity={haloOpacity} />
        <Circle cx={60} cy={60} r={38} fill={sky.light} opacity={haloOpacity} />
        {sky.period === 'night' ? (
          <Path d={MOON_PATH} fill={sky.light} />
        ) : (
          <Circle cx={60} cy={60} r={25} fill={sky.light} />
        )}
      </Svg>
    </View>
  );
}

function Stars({ color }: { color: string }): ReactNode {
  return (
    <Svg width="100%" height="100%" style={styles.layer}>
      {STARS.map(({ x, y, radius }) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={color} opacity={0.75} />
      ))}
    </Svg>
  );
}

function Cloud({ sky }: { sky: Sky }): ReactNode {
  return (
    <IdleMotion
      transform={[{ translateX: 18 }]}
      durationMs={9000}
      style={[styles.layer, styles.cloud]}
    >
      <Svg width={70} height={32}>
        <Path d={CLOUD_PATH} fill="#FFFDF7" opacity={sky.isDark ? 0.14 : 0.7} />
      </Svg>
    </IdleMotion>
  );
}

/** The sky and two hills, filling the parent. */
export const Landscape = memo(function Landscape({ sky }: { sky: Sky }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.landscape]}>
      <LinearGradient
        colors={sky.gradient}
        locations={[0, 0.55, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { top }]}>
        <SunOrMoon sky={sky} />
        {sky.period === 'night' ? <Stars color={sky.text} /> : <Cloud sky={sky} />}
      </View>
      <Svg
        width="100%"
        height={140}
        viewBox="0 0 390 140"
        preserveAspectRatio="none"
        style={[styles.layer, styles.hills]}
      >
        <Path d={FAR_HILL_PATH} fill={sky.farHill} />
        <Path d={NEAR_HILL_PATH} fill={sky.nearHill} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  landscape: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  cloud: { right: 64, top: 34 },
  hills: { bottom: 0 },
});

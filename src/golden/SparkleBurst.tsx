import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useThemeColors } from '../ui/theme';

const SPARKLE_COUNT = 18;

const SPARKLES = Array.from({ length: SPARKLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SPARKLE_COUNT;
  const distance = 120 + (index % 3) * 36;
  const animation = {
    animationName: {
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '70%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: Math.cos(angle) * distance },
          { translateY: Math.sin(angle) * distance + 50 },
          { rotate: '160deg' },
        ],
      },
    },
    animationDuration: 1700,
    animationTimingFunction: 'ease-out',
  } satisfies CSSAnimationProperties;
  return { animation, size: 16 + (index % 4) * 4 };
});

/** Gold sparkles that move outwards from the parent's centre once. */
export function SparkleBurst(): ReactNode {
  const { gold } = useThemeColors();
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View testID="sparkle-burst" style={[StyleSheet.absoluteFill, styles.origin]}>
      {SPARKLES.map(({ animation, size }, index) => (
        <Animated.View key={index} aria-hidden style={[styles.sparkle, animation]}>
          <Sparkle size={size} color={gold} fill={gold} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  sparkle: { position: 'absolute', opacity: 0 },
});

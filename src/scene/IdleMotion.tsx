import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

interface IdleMotionProps extends ViewProps {
  transform: Exclude<ViewStyle['transform'], string>;
  durationMs: number;
}

/** Alternates between no transform and `transform` while the screen has focus. */
export function IdleMotion({ transform, durationMs, style, ...props }: IdleMotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: { to: { transform } },
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
    animationPlayState: useIsFocused() ? 'running' : 'paused',
  } satisfies CSSAnimationProperties;
  return <Animated.View style={[style, !isMotionReduced && animation]} {...props} />;
}

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const ENTRANCE_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 16 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 300,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/** A view that rises and fades in when it mounts, unless the system reduces motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && ENTRANCE_ANIMATION]} {...props} />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Selection } from './useSelection';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartSurfaceProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** The chart's content as text, for screen readers. */
  summary: string;
  selectedText: string | undefined;
  /** Receives the position in points from the surface's top left corner. */
  onTap: (x: number, y: number) => void;
  onMove: Selection['moveIndex'];
}

/**
 * Makes a whole chart one control, since its bars and cells are smaller than a touch target.
 * A screen reader adjusts the selection like a slider.
 */
export function ChartSurface({
  summary,
  selectedText,
  onTap,
  onMove,
  onLayout,
  children,
}: ChartSurfaceProps): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectedText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX, nativeEvent.locationY)}
      onLayout={onLayout}
    >
      {/* A touch's location is relative to its target, so no child may be the target. */}
      <View aria-hidden style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});

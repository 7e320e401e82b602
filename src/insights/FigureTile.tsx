import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';

interface FigureTileProps {
  label: string;
  value: string;
  caption?: string;
}

export function FigureTile({ label, value, caption }: FigureTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
      <Text variant="screenTitle">{value}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Lays tiles out in a row that wraps when their text does not fit. */
export function FigureTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.sheet,
  },
}));

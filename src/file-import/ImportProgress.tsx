import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';

const BAR_HEIGHT = 10;

interface ImportProgressProps {
  phase: 'reading' | 'importing';
  /** From 0 to 1. */
  progress: number;
}

export function ImportProgress({ phase, progress }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`importExport.${phase}.title`);
  const percentage = Math.round(progress * 100);
  return (
    <EmptyState illustration="import" title={title} message={t(`importExport.${phase}.message`)}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 240, borderRadius: RADII.pill, backgroundColor: colors.divider },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));

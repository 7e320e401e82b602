import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHAPES } from '../entries/entry';
import { getShapeLabel } from '../entry-list/entryLabels';
import {
  computeShapeBreakdown,
  computeShapeClassBreakdown,
  getShapeClass,
  type ShapeClass,
} from '../statistics/detailBreakdowns';
import { formatShare } from '../statistics/figureLabels';
import { Sticker } from '../stickers/Sticker';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { CHART_COLORS, RADII, SPACING } from '../ui/tokens';
import { BarChart, type Bar } from './BarChart';
import { ModeFigure, UnrecordedCount } from './Figure';
import type { Period } from './period';

const STICKER_SIZE = 34;

const CLASS_COLORS: Record<ShapeClass, string> = {
  hard: CHART_COLORS.amber,
  middle: CHART_COLORS.peach,
  loose: CHART_COLORS.terracotta,
};

function ShapeClassRow({
  shapeClass,
  share,
}: {
  shapeClass: ShapeClass;
  share: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`insights.shapeClasses.${shapeClass}`);
  return (
    <View accessible aria-label={`${label}, ${share}`} style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: CLASS_COLORS[shapeClass] }]} />
      <Text variant="caption" color="secondaryText" style={styles.legendLabel}>
        {label}
      </Text>
      <Text variant="control">{share}</Text>
    </View>
  );
}

export function ShapeCard({ period: { range, entries } }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const breakdown = computeShapeBreakdown(entries);
  const { groups, recordedCount } = breakdown;
  const bars = groups.map((group, groupIndex): Bar => ({
    query: { ...range, grouping: 'shape', groupIndex },
    value: group.entries.length,
    color: CLASS_COLORS[getShapeClass(group.key)],
    axisLabel: String(group.key),
  }));
  const title = t('entry.fields.shape');
  return (
    <Card label={title}>
      {recordedCount > 0 && (
        <>
          <ModeFigure breakdown={breakdown} formatKey={(shape) => getShapeLabel(shape, t)} />
          <BarChart title={title} bars={bars} total={recordedCount}>
            <View style={styles.stickers}>
              {SHAPES.map((shape) => (
                <Sticker key={shape} shape={shape} color={null} size={STICKER_SIZE} />
              ))}
            </View>
          </BarChart>
          <View style={styles.legend}>
            {computeShapeClassBreakdown(entries).groups.map((group) => (
              <ShapeClassRow
                key={group.key}
                shapeClass={group.key}
                share={formatShare(group.entries.length, recordedCount, t)}
              />
            ))}
          </View>
        </>
      )}
      <UnrecordedCount count={entries.length - recordedCount} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stickers: { flexDirection: 'row', justifyContent: 'space-around' },
  legend: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.sheet,
  },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  legendLabel: { flexGrow: 1 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { CHART_COLORS } from '../ui/tokens';
import { BarChart, type Bar } from './BarChart';
import { ModeFigure, UnrecordedCount } from './Figure';
import { FigureTile, FigureTileRow } from './FigureTile';
import type { Period } from './period';

const STICKER_SIZE = 34;

const CLASS_COLORS: Record<ShapeClass, string> = {
  hard: CHART_COLORS.amber,
  middle: CHART_COLORS.peach,
  loose: CHART_COLORS.terracotta,
};

export function ShapeCard({ period: { range, entries } }: { period: Period }): ReactNode {
  const { t } = useTranslation();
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
          <FigureTileRow>
            {computeShapeClassBreakdown(entries).groups.map((group) => (
              <FigureTile
                key={group.key}
                label={t(`insights.shapeClasses.${group.key}`)}
                value={formatShare(group.entries.length, recordedCount, t)}
                legendColor={CLASS_COLORS[group.key]}
              />
            ))}
          </FigureTileRow>
        </>
      )}
      <UnrecordedCount count={entries.length - recordedCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stickers: { flexDirection: 'row', justifyContent: 'space-around' },
});

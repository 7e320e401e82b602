import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChoiceLabel } from '../entry-list/entryLabels';
import { computeColorBreakdown } from '../statistics/detailBreakdowns';
import { formatShare } from '../statistics/figureLabels';
import { Sticker } from '../stickers/Sticker';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { ColorRing } from './ColorRing';
import { ModeFigure, UnrecordedCount } from './Figure';
import { FigureTileRow } from './FigureTile';
import { openQueryEntries } from './openQueryEntries';
import type { Period } from './period';

export function ColorCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const breakdown = computeColorBreakdown(period.entries);
  const { groups, recordedCount } = breakdown;

  const tiles = groups.map(({ key: color, entries }, groupIndex) => {
    if (entries.length === 0) {
      return null;
    }
    const label = getChoiceLabel('color', color, t);
    const share = formatShare(entries.length, recordedCount, t);
    return (
      <Touchable
        key={color}
        role="button"
        aria-label={`${label}, ${share}`}
        onPress={() =>
          openQueryEntries({ ...period.range, grouping: 'color', groupIndex }, entries)
        }
        style={styles.tile}
      >
        <Sticker shape={null} color={color} size={34} />
        <View style={styles.tileTexts}>
          <Text variant="control">{label}</Text>
          <Text variant="caption" color="secondaryText">
            {share}
          </Text>
        </View>
      </Touchable>
    );
  });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.headline}>
          <SectionLabel>{t('entry.fields.color')}</SectionLabel>
          <ModeFigure
            breakdown={breakdown}
            formatKey={(color) => getChoiceLabel('color', color, t)}
          />
        </View>
        {recordedCount > 0 && <ColorRing breakdown={breakdown} />}
      </View>
      {recordedCount > 0 && <FigureTileRow>{tiles}</FigureTileRow>}
      <UnrecordedCount count={period.entries.length - recordedCount} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  headline: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.block,
    backgroundColor: colors.sheet,
  },
  tileTexts: { flexShrink: 1 },
}));

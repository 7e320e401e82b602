import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getShapeLabel } from '../entry-list/entryLabels';
import { useFormatters } from '../i18n/useFormatters';
import { Sticker } from '../stickers/Sticker';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { CalendarDay } from './buildMonthGrid';

const STICKER_SIZE = 34;
/** Seven cells share one row, which limits how far their text can scale. */
export const MAX_CELL_FONT_SCALE = 1.4;

interface DayCellProps {
  day: CalendarDay;
  today: number;
  isSelected: boolean;
  onSelect: (dayStart: number) => void;
}

export const DayCell = memo(function DayCell({
  day,
  today,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekdayDate } = useFormatters();
  const { dayStart, entryCount, sticker, isGolden } = day;
  const isToday = dayStart === today;
  const labelParts = [
    formatWeekdayDate(dayStart),
    t('entry.count', { count: entryCount }),
    sticker && getShapeLabel(sticker.shape, t),
    isGolden && t('entry.golden.title'),
    isToday && t('common.today'),
  ];
  return (
    <Touchable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={dayStart > today && entryCount === 0}
      onPress={() => onSelect(dayStart)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View style={[styles.dayNumber, isToday && styles.todayNumber]}>
        <Text
          variant="small"
          color={isToday ? 'onPrimary' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {new Date(dayStart).getDate()}
        </Text>
      </View>
      <View style={styles.stickerSlot}>
        {sticker && <Sticker {...sticker} size={STICKER_SIZE} isGolden={isGolden} />}
        {!sticker && dayStart <= today && <View style={styles.emptyDot} />}
        {sticker && (
          <View style={[styles.countBadge, entryCount > 1 && styles.severalBadge]}>
            <Text
              variant="micro"
              color={entryCount > 1 ? 'card' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {entryCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 3,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.accentSurface },
  dayNumber: { paddingHorizontal: 6, borderRadius: RADII.pill },
  todayNumber: { backgroundColor: colors.primary },
  stickerSlot: {
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyDot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  countBadge: {
    position: 'absolute',
    right: -3,
    bottom: -1,
    minWidth: 15,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  severalBadge: { backgroundColor: colors.text },
}));

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import { useFormatters } from '../i18n/useFormatters';
import { IconButton } from '../ui/IconButton';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

export function DayHeader({
  dayStart,
  entryCount,
}: {
  dayStart: number;
  entryCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const date = useFormatters().formatWeekdayDate(dayStart);
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <SectionLabel>{date}</SectionLabel>
        <Text variant="figure">{t('entry.count', { count: entryCount })}</Text>
        {entryCount === 0 && <Text color="secondaryText">{t('calendar.emptyDay')}</Text>}
      </View>
      <IconButton
        icon={Plus}
        color="accentText"
        size={52}
        label={t('calendar.addOnDay', { date })}
        onPress={() => openNewEntryEditor(dayStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.sm },
  texts: { flex: 1 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { ListSection } from '../ui/ListSection';
import { Text } from '../ui/Text';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface PagedSectionProps<Item> {
  label: string;
  footnote?: string;
  items: readonly Item[];
  describeItem: (item: Item) => { title: string; description: string };
}

/** Lists the first `items`, and more on request. Renders nothing without items. */
export function PagedSection<Item>({
  items,
  describeItem,
  ...sectionProps
}: PagedSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  return (
    <ListSection {...sectionProps}>
      {items
        .slice(0, visibleCount)
        .map(describeItem)
        .map(({ title, description }, index) => (
          <View key={index} accessible aria-label={`${title}, ${description}`} style={styles.row}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          </View>
        ))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('importExport.preview.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});

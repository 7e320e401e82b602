import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabListView } from '../ui/TabListView';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const TAB_NAMES = ['overview', 'habits', 'status'] as const;

export type TabName = (typeof TAB_NAMES)[number];

interface TabListProps {
  selectedName: TabName;
  onSelect: (name: TabName) => void;
}

export function TabList({ selectedName, onSelect }: TabListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TabListView style={styles.list}>
      {TAB_NAMES.map((name) => {
        const label = t(`insights.tabs.${name}`);
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Text variant="cardTitle" color={isSelected ? 'accentText' : 'secondaryText'}>
              {label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </TabListView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  indicator: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: -1,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));

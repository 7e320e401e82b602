import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useThemeColors } from '../ui/theme';
import { SPACING } from '../ui/tokens';

interface LocationChipProps {
  status: 'empty' | 'pending' | 'attached' | 'failed';
  onPress: () => void;
}

export function LocationChip({ status, onPress }: LocationChipProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isSelected = status === 'pending' || status === 'attached';
  return (
    <View style={styles.container}>
      <Chip
        role="checkbox"
        label={t(`location.chip.${status}`)}
        isSelected={isSelected}
        onPress={onPress}
        leading={
          status === 'pending' ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon icon={MapPin} color={isSelected ? 'onPrimary' : 'accentText'} size={18} />
          )
        }
      />
      {status !== 'empty' && (
        <Text variant="caption" color="secondaryText">
          {t(`location.hint.${status}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: SPACING.sm },
});

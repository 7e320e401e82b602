import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHAPES } from '../entries/entry';
import { getShapeLabel } from '../entry-list/entryLabels';
import { Sticker } from '../stickers/Sticker';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

export function ShapeScale(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('facts.scale.label')}>
      {SHAPES.map((shape) => (
        <View key={shape} accessible style={styles.row}>
          <Sticker shape={shape} color={null} size={48} />
          <View style={styles.texts}>
            <Text variant="cardTitle">{getShapeLabel(shape, t)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`facts.scale.${shape}`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

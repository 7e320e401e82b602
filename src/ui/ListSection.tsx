import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

interface ListSectionProps {
  label?: string;
  footnote?: string;
  /** The rows. A divider separates each from the previous one. */
  children: ReactNode;
}

/** An uppercase label over a card of ListRow and SwitchRow elements. */
export function ListSection({ label, footnote, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel style={styles.label}>{label}</SectionLabel>}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  card: { gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: 16 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  footnote: { paddingHorizontal: SPACING.xs },
}));

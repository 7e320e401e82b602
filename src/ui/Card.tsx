import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { FadeInView } from './FadeInView';
import { SectionLabel } from './SectionLabel';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

interface CardProps extends ViewProps {
  /** The uppercase heading inside the card. */
  label?: string;
}

export function Card({ label, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <FadeInView style={[styles.card, style]} {...props}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </FadeInView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 10px 26px ${colors.shadow}`,
  },
}));

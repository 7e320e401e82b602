import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotIllustration, type SpotName } from './SpotIllustration';
import { Text } from './Text';
import { SPACING } from './tokens';

export function IllustratedIntro({
  illustration,
  message,
}: {
  illustration: SpotName;
  message: string;
}): ReactNode {
  return (
    <View style={styles.intro}>
      <SpotIllustration name={illustration} />
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});

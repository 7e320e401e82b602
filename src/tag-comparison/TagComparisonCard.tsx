import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { OutcomeBars } from './OutcomeBars';
import { useTagComparisons } from './useTagComparisons';

/** Previews the first comparison and opens the screen with all of them. */
export const TagComparisonCard = memo(function TagComparisonCard(): ReactNode {
  const { t } = useTranslation();
  const [firstTag] = useTagComparisons();
  const preview =
    firstTag?.outcomes.find((outcome) => outcome.isSignificant) ?? firstTag?.outcomes[0];
  return (
    <Card label={t('tagComparison.title')}>
      <Text color="secondaryText">{t('tagComparison.introduction')}</Text>
      {firstTag && preview && <OutcomeBars tag={firstTag.tag} comparison={preview} />}
      <Button
        variant="secondary"
        icon={Tags}
        label={t('tagComparison.open')}
        onPress={() => router.navigate('/tag-comparison')}
      />
    </Card>
  );
});

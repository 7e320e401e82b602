import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShare } from '../statistics/figureLabels';
import { groupEntriesBySymptom, type Symptom } from '../statistics/symptoms';
import { BooleanIllustration, ChoiceIllustration } from '../stickers/ChoiceIllustration';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { CHART_COLORS, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { openQueryEntries } from './openQueryEntries';
import type { Period } from './period';

const PICTURE_SIZE = 36;
const CHEVRON_SIZE = 18;
const ROW_GAP = 10;

const PICTURES: Record<Symptom, ReactNode> = {
  urgency: <ChoiceIllustration field="urgency" value="strong" size={PICTURE_SIZE} />,
  pain: <ChoiceIllustration field="pain" value="some" size={PICTURE_SIZE} />,
  bloating: <ChoiceIllustration field="bloating" value="a lot" size={PICTURE_SIZE} />,
  straining: <ChoiceIllustration field="feeling" value="strained" size={PICTURE_SIZE} />,
  incomplete: <ChoiceIllustration field="feeling" value="incomplete" size={PICTURE_SIZE} />,
  mucus: <BooleanIllustration field="mucus" size={PICTURE_SIZE} />,
  blood: <BooleanIllustration field="blood" size={PICTURE_SIZE} />,
};

interface SymptomRowProps {
  symptom: Symptom;
  part: number;
  total: number;
  onPress: () => void;
}

function SymptomRow({ symptom, part, total, onPress }: SymptomRowProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`insights.symptoms.names.${symptom}`);
  const share = total === 0 ? t('insights.notRecorded') : formatShare(part, total, t);
  const content = (
    <>
      {PICTURES[symptom]}
      <View style={styles.measure}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {share}
          </Text>
        </View>
        {total > 0 && <Meter fraction={part / total} color={CHART_COLORS.peach} />}
      </View>
    </>
  );
  if (part === 0) {
    return (
      <View accessible aria-label={`${name}, ${share}`} style={[styles.row, styles.staticRow]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="button" aria-label={`${name}, ${share}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="secondaryText" size={CHEVRON_SIZE} />
    </Touchable>
  );
}

export function SymptomsCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('insights.symptoms.title')}>
      <View>
        {groupEntriesBySymptom(period.entries).map(
          ({ key, entries, recordedCount }, groupIndex) => (
            <SymptomRow
              key={key}
              symptom={key}
              part={entries.length}
              total={recordedCount ?? period.entries.length}
              onPress={() =>
                openQueryEntries({ ...period.range, grouping: 'symptom', groupIndex }, entries)
              }
            />
          ),
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('insights.symptoms.footnote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP, paddingVertical: SPACING.sm },
  staticRow: { paddingRight: CHEVRON_SIZE + ROW_GAP },
  measure: { flex: 1, gap: SPACING.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

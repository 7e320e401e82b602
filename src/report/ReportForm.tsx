import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { formatDateRange } from '../statistics/figureLabels';
import { useTextContext } from '../statistics/useTextContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SpotIllustration } from '../ui/SpotIllustration';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { PeriodCard } from './PeriodCard';
import { getReportRange, type PeriodSelection } from './reportRange';
import { REPORT_FORMATS, type ReportFormat } from './shareReport';
import { useShareReport } from './useShareReport';

export function ReportForm({ sortedLog }: { sortedLog: readonly Entry[] }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'twoWeeks' });
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [includesNotes, setIncludesNotes] = useState(false);
  const { isSharing, startSharing } = useShareReport(sortedLog);
  const range = getReportRange(selection, today);
  const entryCount = range === null ? 0 : selectEntriesInRange(sortedLog, range).length;
  const isValid = range !== null && entryCount > 0;

  const shareButton = (
    <Button
      icon={Share}
      label={t('report.share')}
      isDisabled={!isValid}
      isBusy={isSharing}
      onPress={() => isValid && startSharing({ range, format, includesNotes })}
    />
  );

  return (
    <Screen title={t('report.title')} footer={shareButton}>
      <ScrollContent>
        <View style={styles.introduction}>
          <SpotIllustration name="report" width={104} />
          <Text color="secondaryText" style={styles.introductionText}>
            {t('report.introduction')}
          </Text>
        </View>
        <PeriodCard selection={selection} today={today} onChange={setSelection}>
          {isValid ? (
            <Text variant="caption" color="secondaryText">
              {t('insights.periodEntries', {
                period: formatDateRange(range, context),
                count: entryCount,
              })}
            </Text>
          ) : (
            <FieldError
              message={t(
                range === null ? 'report.errors.reversedRange' : 'report.errors.emptyRange',
              )}
            />
          )}
        </PeriodCard>
        <Card label={t('report.format')}>
          <SegmentedControl
            label={t('report.format')}
            options={REPORT_FORMATS.map((value) => ({
              value,
              label: t(`report.formats.${value}`),
            }))}
            selectedValue={format}
            onSelect={setFormat}
          />
        </Card>
        <ListSection footnote={t('report.privacy')}>
          <SwitchRow
            icon={NotebookPen}
            title={t('report.includeNotes')}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introductionText: { flex: 1 },
});

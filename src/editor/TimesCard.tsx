import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { getDayStart, shiftDayStart } from '../entries/days';
import { computeDurationSec } from '../entries/revisions';
import { formatDuration, formatElapsedTime } from '../i18n/formatDuration';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { useDraftValue, useUpdateDraft } from './draftStore';
import { moveStart, replaceDate, replaceEndTime, replaceTime } from './draftTimes';
import { TimestampRow } from './TimestampRow';
import { MINUTE_MS } from '../utils/timeUnits';

const DEFAULT_DURATION_MS = 5 * MINUTE_MS;

export function TimesCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const updateDraft = useUpdateDraft();
  const startAt = useDraftValue('startAt');
  const endAt = useDraftValue('endAt');
  const times = { startAt, endAt, utcOffsetMinutes: useDraftValue('utcOffsetMinutes') };
  const durationSec = computeDurationSec(startAt, endAt);

  function setStart(timestamp: number): void {
    updateDraft(moveStart(times, timestamp));
  }
  function setEnd(timestamp: number | null): void {
    updateDraft({ ...times, endAt: timestamp });
  }

  return (
    <Card>
      <View style={styles.header}>
        <SectionLabel>{t('editor.when')}</SectionLabel>
        {durationSec !== null && durationSec >= 0 && (
          <Text
            variant="figure"
            aria-label={t('entry.detail', {
              field: t('entry.fields.duration'),
              value: formatDuration(durationSec, t),
            })}
            style={styles.duration}
          >
            {formatElapsedTime(durationSec)}
          </Text>
        )}
      </View>
      <TimestampRow
        boundary="start"
        timestamp={startAt}
        onPickDate={(pickedAt) => setStart(replaceDate(startAt, pickedAt))}
        onPickTime={(pickedAt) => setStart(replaceTime(startAt, pickedAt))}
      />
      {endAt !== null && (
        <TimestampRow
          boundary="end"
          timestamp={endAt}
          onPickDate={(pickedAt) => setEnd(replaceDate(endAt, pickedAt))}
          onPickTime={(pickedAt) => setEnd(replaceEndTime(startAt, endAt, pickedAt))}
        />
      )}
      <ChipGroup>
        {getDayStart(startAt) === today && (
          <Chip
            label={t('common.yesterday')}
            onPress={() => setStart(replaceDate(startAt, shiftDayStart(today, -1)))}
          />
        )}
        {endAt === null ? (
          <Chip
            label={t('editor.addEnd')}
            leading={<Icon icon={Plus} size={16} />}
            onPress={() => setEnd(startAt + DEFAULT_DURATION_MS)}
          />
        ) : (
          <Chip
            label={t('editor.removeEnd')}
            leading={<Icon icon={X} size={16} />}
            onPress={() => setEnd(null)}
          />
        )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  duration: { marginVertical: -6 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../clock/useClock';
import { getElapsedSeconds } from '../entries/activeSession';
import { formatDuration, formatElapsedTime } from '../i18n/formatDuration';
import { Text, type TextProps } from '../ui/Text';
import { SECOND_MS } from '../utils/timeUnits';

/** The time since `startAt`. It is the only component that renders on each tick. */
export function ElapsedTime({ startAt, ...textProps }: TextProps & { startAt: number }): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(startAt, useNow(SECOND_MS, startAt));
  return (
    <Text
      role="timer"
      aria-label={t('timer.elapsed', { duration: formatDuration(elapsedSeconds, t) })}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {formatElapsedTime(elapsedSeconds)}
    </Text>
  );
}

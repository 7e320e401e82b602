import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppLockRow } from '../app-lock/AppLockRow';
import { BackupSection } from '../backup/BackupSection';
import { CleanupSection } from '../cleanup/CleanupSection';
import { HealthRow } from '../health/HealthRow';
import { AboutSection } from '../help/AboutSection';
import { MotionRow } from '../home/MotionRow';
import { ExportRow } from '../import-export/ExportRow';
import { ImportRow } from '../import-export/ImportRow';
import { LocationRow } from '../location/LocationRow';
import { ReminderRow } from '../reminder/ReminderRow';
import { ReportRow } from '../report/ReportRow';
import { SyncSection } from '../sync/SyncSection';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollContent>
        <ListSection label={t('settings.sections.logging')}>
          <MotionRow />
          <ReminderRow />
        </ListSection>
        <ListSection label={t('settings.sections.privacy')}>
          <AppLockRow />
          <LocationRow />
          <HealthRow />
        </ListSection>
        <ListSection label={t('settings.sections.data')}>
          <ReportRow />
          <ExportRow />
          <ImportRow />
        </ListSection>
        <BackupSection />
        <SyncSection />
        <CleanupSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}

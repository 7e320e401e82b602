import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { logError } from '../utils/logError';
import { BackupScheduler } from './BackupScheduler';
import { createBackupController } from './createBackupController';
import { BackupContext } from './useBackupController';

export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const stores = useStores();
  const [controller] = useState(() => createBackupController(services, stores));

  useEffect(() => {
    controller.checkStorage().catch((error) => logError('The storage check failed', error));
  }, [controller]);

  return (
    <BackupContext value={controller}>
      {children}
      <BackupScheduler />
    </BackupContext>
  );
}

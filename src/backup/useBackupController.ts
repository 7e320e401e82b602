import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { BackupController } from './createBackupController';

export const BackupContext = createContext<BackupController | null>(null);

export function useBackupController(): BackupController {
  return useRequiredContext(BackupContext, 'BackupContext');
}

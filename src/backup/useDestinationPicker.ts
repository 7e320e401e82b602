import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import type { BackupTarget } from '../services/BackupTarget';
import { useServices } from '../services/useServices';
import { useShowDialog } from '../ui/DialogProvider';
import { useBackupController } from './useBackupController';
import { useCreateBackupRequest } from './useCreateBackupRequest';
import { useGetServerBackup, useOpenServerSetup } from './useServerBackup';

interface DestinationPicker {
  /** Asks for a directory or the server. Resolves to false if the destination was not set. */
  chooseDestination: () => Promise<boolean>;
  /** Opens the destination, asking for one or for renewed access if needed. Null means cancelled. */
  requestTarget: () => Promise<BackupTarget | null>;
}

export function useDestinationPicker(): DestinationPicker {
  const { t } = useTranslation();
  const { backupDirectories } = useServices();
  const getServerBackup = useGetServerBackup();
  const openServerSetup = useOpenServerSetup();
  const controller = useBackupController();
  const createRequest = useCreateBackupRequest();
  const showDialog = useShowDialog();

  function getDirectoryUri(): string | undefined {
    const { destination } = controller.stateStore.getState();
    return destination?.kind === 'directory' ? destination.uri : undefined;
  }

  async function chooseDirectory(): Promise<boolean> {
    const directory = await backupDirectories.pickDirectory(getDirectoryUri());
    if (directory !== null) {
      await controller.setDestination({ kind: 'directory', ...directory });
    }
    return directory !== null;
  }

  async function chooseServer(): Promise<boolean> {
    if (getServerBackup() === null) {
      await openServerSetup();
    }
    if (getServerBackup() === null) {
      return false;
    }
    await controller.setDestination({ kind: 'server' });
    return true;
  }

  async function chooseDestination(): Promise<boolean> {
    const serverLabel = t(`backup.destination.${getServerBackup() ? 'useServer' : 'setUpServer'}`);
    const actionId = await showDialog({
      title: t('backup.destination.title'),
      message: t('backup.destination.message'),
      actions: [
        { id: 'directory', label: t('backup.destination.chooseDirectory'), icon: Folder },
        { id: 'server', label: serverLabel, icon: Server, variant: 'secondary' },
      ],
    });
    if (actionId === null) {
      return false;
    }
    return actionId === 'directory' ? chooseDirectory() : chooseServer();
  }

  async function requestTarget(): Promise<BackupTarget | null> {
    const request = createRequest();
    if (request !== null) {
      return request.target;
    }
    const isChosen = await (getDirectoryUri() ? chooseDirectory() : chooseDestination());
    if (!isChosen) {
      return null;
    }
    const target = createRequest()?.target;
    if (target === undefined) {
      throw new Error('The chosen backup destination is not accessible');
    }
    return target;
  }

  return { chooseDestination, requestTarget };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { DateTimeField } from './DateTimeField';
import { getDeviceMapView } from './mapView';
import { createAppShortcuts } from './appShortcuts';
import { createBackupDirectories } from './backupDirectories';
import { createDeviceLock } from './deviceLock';
import { createFilePicker } from './filePicker';
import { createFileSharer } from './fileSharer';
import { createHealthStore } from './healthStore';
import { createLiveTimer } from './liveTimer';
import { createLocationService } from './locationService';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationScheduler } from './notificationScheduler';
import { createRecoveryStore } from './recoveryStore';
import { createRemoteConnector } from './remoteConnector';
import { createSecureStore } from './secureStore';
import { createTiltSensor } from './tiltSensor';

export function createDeviceServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    appShortcuts: createAppShortcuts(),
    backupDirectories: createBackupDirectories(),
    deviceLock: createDeviceLock(),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    healthStore: createHealthStore(),
    liveTimer: createLiveTimer(),
    locationService: createLocationService(),
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler(),
    recoveryStore: createRecoveryStore(),
    remoteConnector: createRemoteConnector(),
    secureStore: createSecureStore(),
    tiltSensor: createTiltSensor(),
    DateTimeField,
    MapView: getDeviceMapView(),
  };
}

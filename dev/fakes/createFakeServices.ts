import type { Services } from '../../src/services/Services';
import { FakeDateTimeField } from './FakeDateTimeField';
import { createFakeAppShortcuts, type FakeAppShortcuts } from './FakeAppShortcuts';
import { createFakeBackupDirectories, type FakeBackupDirectories } from './FakeBackupDirectories';
import { createFakeDeviceLock, type FakeDeviceLock } from './FakeDeviceLock';
import { createFakeFilePicker, type FakeFilePicker } from './FakeFilePicker';
import { createFakeFileSharer, type FakeFileSharer } from './FakeFileSharer';
import { createFakeHealthStore, type FakeHealthStore } from './FakeHealthStore';
import { createFakeLiveTimer, type FakeLiveTimer } from './FakeLiveTimer';
import { createFakeLocationService, type FakeLocationService } from './FakeLocationService';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './FakeNetworkMonitor';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './FakeNotificationScheduler';
import { createFakeRecoveryStore, type FakeRecoveryStore } from './FakeRecoveryStore';
import { createFakeRemoteConnector, type FakeRemoteConnector } from './FakeRemoteConnector';
import { createFakeSecureStore, type FakeSecureStore } from './FakeSecureStore';
import { createFakeTiltSensor, type FakeTiltSensor } from './FakeTiltSensor';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export interface FakeServices extends Services {
  keyValueStore: InMemoryKeyValueStore;
  appShortcuts: FakeAppShortcuts;
  backupDirectories: FakeBackupDirectories;
  deviceLock: FakeDeviceLock;
  filePicker: FakeFilePicker;
  fileSharer: FakeFileSharer;
  healthStore: FakeHealthStore;
  liveTimer: FakeLiveTimer;
  locationService: FakeLocationService;
  networkMonitor: FakeNetworkMonitor;
  notificationScheduler: FakeNotificationScheduler;
  recoveryStore: FakeRecoveryStore;
  remoteConnector: FakeRemoteConnector;
  secureStore: FakeSecureStore;
  tiltSensor: FakeTiltSensor;
}

export function createFakeServices(): FakeServices {
  return {
    keyValueStore: new InMemoryKeyValueStore(),
    appShortcuts: createFakeAppShortcuts(),
    backupDirectories: createFakeBackupDirectories(),
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    healthStore: createFakeHealthStore(),
    liveTimer: createFakeLiveTimer(),
    locationService: createFakeLocationService(),
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: createFakeNotificationScheduler(),
    recoveryStore: createFakeRecoveryStore(),
    remoteConnector: createFakeRemoteConnector(),
    secureStore: createFakeSecureStore(),
    tiltSensor: createFakeTiltSensor(),
    DateTimeField: FakeDateTimeField,
    MapView: null,
  };
}

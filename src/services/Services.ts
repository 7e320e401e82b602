import type { ComponentType } from 'react';
import type { AppShortcuts } from './AppShortcuts';
import type { BackupDirectories } from './BackupDirectories';
import type { DateTimeFieldProps } from './DateTimeField';
import type { DeviceLock } from './DeviceLock';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { HealthStore } from './HealthStore';
import type { KeyValueStore } from './KeyValueStore';
import type { LiveTimer } from './LiveTimer';
import type { LocationService } from './LocationService';
import type { MapViewProps } from './MapView';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationScheduler } from './NotificationScheduler';
import type { RecoveryStore } from './RecoveryStore';
import type { RemoteConnector } from './RemoteConnector';
import type { SecureStore } from './SecureStore';
import type { TiltSensor } from './TiltSensor';

/** Everything that needs a phone or a server. An entry point passes adapters or fakes. */
export interface Services {
  keyValueStore: KeyValueStore;
  appShortcuts: AppShortcuts;
  backupDirectories: BackupDirectories;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  healthStore: HealthStore;
  liveTimer: LiveTimer;
  locationService: LocationService;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  recoveryStore: RecoveryStore;
  remoteConnector: RemoteConnector;
  secureStore: SecureStore;
  tiltSensor: TiltSensor;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Null when the platform's map is unavailable. The Map then draws FallbackMapView. */
  MapView: ComponentType<MapViewProps> | null;
}

import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Tilt, TiltSensor } from '../services/TiltSensor';
import { logError } from '../utils/logError';

const UPDATE_INTERVAL_MS = 60;
const STANDARD_GRAVITY = 9.80665;

const ROTATION_DEGREES: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/** Converts m/s² on the device's axes, where y points to its top edge, to the screen's axes. */
function convertToTilt({ x, y }: { x: number; y: number }, rotationDegrees: number): Tilt {
  const angle = (rotationDegrees * Math.PI) / 180;
  return {
    x: (x * Math.cos(angle) - y * Math.sin(angle)) / STANDARD_GRAVITY,
    y: -(x * Math.sin(angle) + y * Math.cos(angle)) / STANDARD_GRAVITY,
  };
}

/** Never requests DeviceMotion's permission: it covers activity recognition, which tilt does not use. */
export function createTiltSensor(): TiltSensor {
  return {
    addListener(listener) {
      let screenOrientation = Orientation.UNKNOWN;
      function setScreenOrientation(orientation: Orientation): void {
        screenOrientation = orientation;
      }
      getOrientationAsync().then(setScreenOrientation, (error) =>
        logError('Reading the screen orientation failed', error),
      );

      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscriptions = [
        addOrientationChangeListener((event) =>
          setScreenOrientation(event.orientationInfo.orientation),
        ),
        DeviceMotion.addListener(({ accelerationIncludingGravity, orientation }) => {
          // On iOS, `orientation` follows the device even when the screen's rotation is locked.
          const rotationDegrees =
            Platform.OS === 'ios' ? ROTATION_DEGREES[screenOrientation] : orientation;
          // Android omits the field until the accelerometer and the gravity sensor have both reported.
          if (accelerationIncludingGravity) {
            listener(convertToTilt(accelerationIncludingGravity, rotationDegrees));
          }
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import type { TiltSensor } from '../services/TiltSensor';

export function createTiltSensor(): TiltSensor {
  return {};
}

import type { TiltSensor } from '../../src/services/TiltSensor';

export type FakeTiltSensor = TiltSensor;

export function createFakeTiltSensor(): FakeTiltSensor {
  return {};
}

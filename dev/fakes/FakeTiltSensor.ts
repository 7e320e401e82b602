import type { Tilt } from '../../src/services/TiltSensor';
import { createEventEmitter, type EventEmitter } from '../../src/utils/createEventEmitter';

export type FakeTiltSensor = EventEmitter<Tilt>;

export function createFakeTiltSensor(): FakeTiltSensor {
  return createEventEmitter();
}

import type { Unsubscribe } from '../utils/createEventEmitter';

/** Gravity in the plane of the screen, in units of g. x points right and y points down. */
export interface Tilt {
  x: number;
  y: number;
}

export interface TiltSensor {
  /** When the sensor is absent or denied, `listener` is never called. */
  addListener: (listener: (tilt: Tilt) => void) => Unsubscribe;
}

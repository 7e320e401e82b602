export type TiltSensor = object;

import type { Services } from '../services/Services';

export function getDeviceMapView(): Services['MapView'] {
  return null;
}

import type { EntryDetails } from './entry';

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export function hasCoordinates<Details extends Pick<EntryDetails, 'lat' | 'lng'>>(
  details: Details,
): details is Details & Coordinates {
  return details.lat !== null && details.lng !== null;
}

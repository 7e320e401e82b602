import type { PdfDocument } from '../services/FileSharer';

export type PageSize = PdfDocument['page'];

const A4: PageSize = { width: 595, height: 842, margin: 36 };
const LETTER: PageSize = { width: 612, height: 792, margin: 36 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, so WebKit's page is the smaller. */
const MAX_POINTS_PER_PIXEL = 0.8;

/** Returns the paper for an ISO 3166 `regionCode`. */
export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

/** Returns the size in CSS pixels that fits inside the margins on both platforms. */
export function getContentSize({ width, height, margin }: PageSize): {
  width: number;
  height: number;
} {
  return {
    width: (width - 2 * margin) / MAX_POINTS_PER_PIXEL,
    height: (height - 2 * margin) / MAX_POINTS_PER_PIXEL,
  };
}

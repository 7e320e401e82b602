import { STICKER_VIEW_BOX } from './stickerGeometry';
import { buildStickerLayers, type StickerLayer, type StickerOptions } from './stickerLayers';

function formatPathElement({ path, fill, stroke }: StickerLayer): string {
  const strokeAttributes = stroke
    ? ` stroke="${stroke.color}" stroke-width="${stroke.width}" stroke-linecap="round" stroke-linejoin="round"`
    : '';
  return `<path d="${path}" fill="${fill}"${strokeAttributes}/>`;
}

/** Returns a sticker as SVG markup. It has no ids, so one HTML document can inline many. */
export function buildStickerSvg({ size, ...appearance }: StickerOptions): string {
  const pathElements = buildStickerLayers(appearance).map(formatPathElement).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${STICKER_VIEW_BOX}" aria-hidden="true">${pathElements}</svg>`;
}

import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { STICKER_VIEW_BOX } from './stickerGeometry';
import { buildStickerLayers, type StickerOptions } from './stickerLayers';

/** The drawing of an entry. It is decorative: the parent supplies the accessibility label. */
export const Sticker = memo(function Sticker({
  size,
  ...appearance
}: StickerOptions): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={STICKER_VIEW_BOX} aria-hidden>
      {buildStickerLayers(appearance).map(({ name, path, fill, stroke }) => (
        <Path
          key={name}
          d={path}
          fill={fill}
          stroke={stroke?.color}
          strokeWidth={stroke?.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildStickerSvg } from '../buildStickerSvg';
import { Sticker } from '../Sticker';

it('draws the same paths as buildStickerSvg', () => {
  const options = { shape: 3, color: 'red', size: 28, isGolden: true } as const;
  const expected = [...buildStickerSvg(options).matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);

  render(<Sticker {...options} />);

  expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.d)).toEqual(expected);
});

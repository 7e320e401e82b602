import { getResolution } from '../camera';
import { unprojectPoint } from '../projection';
import { removeCrowdedCaptions } from '../removeCrowdedCaptions';

const RESOLUTION = getResolution(12);

function buildMarker(caption, entryShare, x, y) {
  const coordinates = unprojectPoint({ x: 0.4 + x * RESOLUTION, y: 0.4 + y * RESOLUTION });
  return { caption, entryShare, coordinates };
}

it.each([
  [null, 0.3, 70, 10],
  ['Work', 0.3, 70, 60],
  [null, 0.01, 70, 60],
  ['Work', 0.01, 130, 0],
])('gives caption %s to entryShare %d at offset %d, %d', (expectedCaption, entryShare, x, y) => {
  const markers = [buildMarker('Home', 0.6, 0, 0), buildMarker('Work', entryShare, x, y)];

  const captions = removeCrowdedCaptions(markers, RESOLUTION).map(({ caption }) => caption);

  expect(captions).toEqual(['Home', expectedCaption]);
});

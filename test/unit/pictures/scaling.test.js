import { getStoredSize, getThumbnailSize } from '../../../pictures/scaling';

const toSize = ([width, height]) => ({ width, height });

test.each([
  ['a landscape photo is 1600 wide', [4000, 3000], [1600, 1200]],
  ['a portrait photo is 1600 high', [3000, 4000], [1200, 1600]],
  ['a small picture is not enlarged', [640, 480], [640, 480]],
  ['a thin strip keeps at least one pixel', [9000, 2], [1600, 1]],
])('%s', (_, size, expected) => {
  expect(getStoredSize(toSize(size))).toEqual(toSize(expected));
});

test.each([
  ['has a short side of 360', [4000, 3000], [480, 360]],
  ['is not enlarged', [200, 100], [200, 100]],
])('a thumbnail %s', (_, size, expected) => {
  expect(getThumbnailSize(toSize(size))).toEqual(toSize(expected));
});

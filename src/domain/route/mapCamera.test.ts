import {getCenterShowingPoint, getMapTransform, zoomCamera} from './mapCamera';

const VIEWPORT = {width: 372, top: 100, bottom: 356};
const CAMERA = {x: 0, y: 0, zoom: 1};

test.each([
  ['wide', 3, 1, 100],
  ['tall', 1, 4, 50],
])(
  'fits a %s route inside the margins of the viewport',
  (_shape, width, height, expectedScale) => {
    const bounds = {center: {x: 0, y: 0}, width, height};

    expect(getMapTransform(CAMERA, bounds, VIEWPORT)).toEqual({
      origin: {x: 186, y: 228},
      scale: expectedScale,
    });
  },
);

test('moves halfway to the anchor when the zoom doubles', () => {
  expect(zoomCamera(CAMERA, {x: 4, y: -2}, 2)).toEqual({x: 2, y: -1, zoom: 2});
});

test.each([
  ['stays for a visible point', 1, 0],
  ['follows a point that is out of view', 5, 3.32],
])('the center %s', (_behavior, x, expectedX) => {
  const center = getCenterShowingPoint(CAMERA, {x, y: 0}, 100, VIEWPORT);

  expect(center).toEqual({x: expect.closeTo(expectedX), y: 0});
});

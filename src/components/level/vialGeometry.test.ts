import {getBubbleOffset} from './vialGeometry';

test.each([
  ['up when the top edge is raised', 10, 0, 0, -80],
  ['left when the right edge is lowered', 0, 10, -80, 0],
  ['to the target ring at 1°', -1, 0, 0, 7],
  ['no farther than the rim', 0, -90, 125, 0],
  ['to the center when level', 0, 0, 0, 0],
])('moves the bubble %s', (_title, pitchDeg, rollDeg, x, y) => {
  expect(getBubbleOffset({pitchDeg, rollDeg})).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

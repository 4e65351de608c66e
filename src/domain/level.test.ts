import {pairs} from 'd3-array';
import {randomLcg, randomNormal} from 'd3-random';
import {buildGravitySample} from '../../test/buildGravitySample';
import {addGravitySample, type LevelReading} from './level';

const NO_OFFSET = {pitchDeg: 0, rollDeg: 0};

/** Returns the reading after each of the samples. */
function readPitches(pitchesDeg: number[]): LevelReading[] {
  let reading = null;
  return pitchesDeg.map(pitchDeg => {
    reading = addGravitySample(
      reading,
      buildGravitySample(pitchDeg),
      NO_OFFSET,
    );
    return reading;
  });
}

function generateNoisyPitches(meanDeg: number, deviationDeg: number) {
  const generatePitch = randomNormal.source(randomLcg(1))(
    meanDeg,
    deviationDeg,
  );
  return Array.from({length: 630}, () => generatePitch());
}

/** Ignores the first second, in which the reading settles. */
function countChanges(values: unknown[]) {
  return pairs(values.slice(30)).filter(([first, second]) => first !== second)
    .length;
}

test.each([
  ['face up', {x: 0, y: 0, z: -1}, 0, 0],
  ['with its top raised', {x: 0, y: -0.5, z: -0.866}, 30, 0],
  ['with its right edge lowered', {x: 0.5, y: 0, z: -0.866}, 0, 30],
  ['upright', {x: 0, y: -1, z: 0}, 90, 0],
])('measures a phone %s', (_pose, gravity, pitchDeg, rollDeg) => {
  const {displayedTilt} = addGravitySample(null, gravity, NO_OFFSET);

  expect(displayedTilt).toEqual({pitchDeg, rollDeg});
});

test.each([
  [1.04, -1.04, true],
  [1.06, 0, false],
  [0, -1.06, false],
])(
  'at a pitch of %d° and a roll of %d°, isLevel is %s',
  (pitchDeg, rollDeg, expected) => {
    const gravity = buildGravitySample(pitchDeg, rollDeg);

    expect(addGravitySample(null, gravity, NO_OFFSET).isLevel).toBe(expected);
  },
);

test.each([
  [0, 25],
  [1, 1.1],
])('settles from %d° to %d° in half a second', (fromDeg, toDeg) => {
  const readings = readPitches([
    ...Array(30).fill(fromDeg),
    ...Array(15).fill(toDeg),
  ]);

  expect(readings.at(-1).displayedTilt.pitchDeg).toBe(toDeg);
});

test.each([0.02, 0.1, 0.3])(
  'does not flicker for 20 s at the tolerance with noise of %d°',
  deviationDeg => {
    const readings = readPitches(generateNoisyPitches(1.05, deviationDeg));

    expect(
      countChanges(readings.map(reading => reading.displayedTilt.pitchDeg)),
    ).toBeLessThanOrEqual(1);
  },
);

test('agrees with the displayed figure throughout a noisy sweep', () => {
  const pitchesDeg = generateNoisyPitches(0, 0.1).map(
    (noiseDeg, index) => noiseDeg + 2 * Math.sin(index / 50),
  );

  const readings = readPitches(pitchesDeg);

  expect(readings.map(reading => reading.isLevel)).toEqual(
    readings.map(reading => Math.abs(reading.displayedTilt.pitchDeg) <= 1),
  );
});

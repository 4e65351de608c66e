import {compareVersions} from './compareVersions';

const EARLIER = '2027-01-02T09:00:00.000Z';
const LATER = '2027-01-02T09:00:00.001Z';

test.each([
  [
    'a later trip over an earlier one',
    {updatedAt: LATER, name: 'A'},
    {updatedAt: EARLIER, name: 'B'},
  ],
  [
    'a later tombstone over a trip',
    {updatedAt: LATER},
    {updatedAt: EARLIER, name: 'A'},
  ],
  [
    'a trip over a tombstone of the same time',
    {updatedAt: LATER, name: 'A'},
    {updatedAt: LATER},
  ],
  [
    'the name with the greater code unit at the same time',
    {updatedAt: LATER, name: 'a'},
    {updatedAt: LATER, name: 'B', endAddress: 'Vaduz'},
  ],
  [
    'more addresses at the same time and name',
    {updatedAt: LATER, name: 'A', endAddress: 'Vaduz'},
    {updatedAt: LATER, name: 'A', endAddress: null},
  ],
])('prefers %s', (_title, winner, loser) => {
  expect(compareVersions(winner, loser)).toBe(1);
  expect(compareVersions(loser, winner)).toBe(-1);
});

test('treats a stored tombstone and its record as equal', () => {
  expect(
    compareVersions({updatedAt: LATER, name: ''}, {updatedAt: LATER}),
  ).toBe(0);
});

import {decodeTripRecord, encodeTripRecord} from './tripRecord';

const VERSION_1_PAYLOAD = {
  deleted: false,
  updatedAt: '2027-01-02T10:31:00.000Z',
  name: 'Rhine valley loop',
  startedAt: '2027-01-02T09:12:00.000Z',
  endedAt: '2027-01-02T10:31:00.000Z',
  utcOffsetMinutes: 60,
  pointCount: 4740,
  distanceM: 32480.5,
  movingTimeS: 4329,
  totalTimeS: 4740,
  avgSpeedMps: 7.5,
  maxSpeedMps: 13.3,
  elevGainM: 286,
  minAltM: 441,
  maxAltM: 668,
  startAddress: 'Städtle 38, Vaduz',
  endAddress: null,
};

function decodePayload(payload: string) {
  return decodeTripRecord({tripId: 'trip', formatVersion: 1, payload});
}

test('reads a record of format version 1', () => {
  expect(decodePayload(JSON.stringify(VERSION_1_PAYLOAD))).toEqual(
    VERSION_1_PAYLOAD,
  );
});

test('omits the fields that only concern this device', () => {
  const {payload} = encodeTripRecord({
    ...VERSION_1_PAYLOAD,
    id: 'trip',
    status: 'finished',
    syncState: 'pending',
  });

  expect(JSON.parse(payload)).toEqual(VERSION_1_PAYLOAD);
});

test.each(['', '{', 'null', '[]'])('rejects the payload "%s"', payload => {
  expect(decodePayload(payload)).toBeNull();
});

test.each([
  {name: ''},
  {distanceM: -1},
  {distanceM: '1'},
  {pointCount: 200_001},
  {updatedAt: '2027-01-02T10:31:00Z'},
  {startedAt: '2027-02-30T09:12:00.000Z'},
  {utcOffsetMinutes: 1441},
])('rejects a payload with %j', changes => {
  const payload = JSON.stringify({...VERSION_1_PAYLOAD, ...changes});

  expect(decodePayload(payload)).toBeNull();
});

import {convertCloudKitError} from './convertCloudKitError';

test.each([
  ['networkUnavailable', 3, 'offline'],
  ['notAuthenticated', 9, 'signedOut'],
  ['unknownItem', 11, 'recordMissing'],
  ['serverRecordChanged', 14, 'conflict'],
  ['changeTokenExpired', 21, 'tokenExpired'],
  ['quotaExceeded', 25, 'storageFull'],
  ['zoneNotFound', 26, 'zoneMissing'],
  ['userDeletedZone', 28, 'dataDeleted'],
  ['accountTemporarilyUnavailable', 36, 'busy'],
])('converts %s (%i) to %s', (_name, cloudKitCode, expectedCode) => {
  const error = new Error(`CKError code=${cloudKitCode} retryAfterS=0: text`);

  expect(convertCloudKitError(error)).toMatchObject({code: expectedCode});
});

test('reads the delay of a throttling error', () => {
  const error = new Error('CKError code=7 retryAfterS=31: Rate limited');

  expect(convertCloudKitError(error)).toMatchObject({retryAfterMs: 31_000});
});

test.each(['CKError code=12 retryAfterS=0: Invalid arguments', 'disk is full'])(
  'returns the unexpected error "%s" unchanged',
  message => {
    const error = new Error(message);

    expect(convertCloudKitError(error)).toBe(error);
  },
);

import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {
  addTrip,
  countRequests,
  deleteTripNow,
  getCloudZone,
  getNotice,
  interceptRequest,
  launchDevicePair,
  listRows,
  listTripNames,
  listTrips,
  setTripName,
  syncInOrder,
} from '../../../test/syncDevices';

const RIDE = generateRandomRide({pointCount: 1200});

test.each([
  ['two segments', [RIDE.slice(0, 700), RIDE.slice(700)]],
  ['no times', [RIDE.map(point => ({...point, t: null}))]],
])('copies a trip with %s exactly', async (_title, segments) => {
  const {deviceA, deviceB} = await launchDevicePair();
  await storeSampleTrip(deviceA.services, segments, {
    name: `Zoë's "tour" 🚲`,
    startAddress: 'Städtle 38, Vaduz',
    utcOffsetMinutes: -210,
  });

  await syncInOrder(deviceA, deviceB);

  expect(await listTrips(deviceB)).toEqual(await listTrips(deviceA));
  for (const table of ['track_points', 'segments']) {
    expect(await listRows(deviceB, table)).toEqual(
      await listRows(deviceA, table),
    );
  }
});

test('hides a trip until all its points are stored', async () => {
  const {deviceA, deviceB} = await launchDevicePair();
  await storeSampleTrip(deviceA.services, [RIDE], {name: 'Tour'});
  const {assetFiles} = deviceB.services.syncStore;
  const {readText} = assetFiles;
  const namesDuringDownload = new Set<string>();
  assetFiles.readText = async (...parameters) => {
    namesDuringDownload.add((await listTripNames(deviceB)).join());
    return readText(...parameters);
  };

  await syncInOrder(deviceA, deviceB);

  expect(namesDuringDownload).toEqual(new Set(['Ride']));
  expect(await listTripNames(deviceB)).toEqual(['Ride', 'Tour']);
});

test('leaves no row or file of a failed download', async () => {
  const {deviceA, deviceB} = await launchDevicePair();
  await addTrip(deviceA, {name: 'Walk'});
  jest
    .spyOn(deviceB.services.syncStore.assetFiles, 'readText')
    .mockRejectedValueOnce(new Error('input/output error'));

  await syncInOrder(deviceB);

  expect(await listRows(deviceB, 'trips')).toHaveLength(1);
  expect(deviceB.services.syncStore.files.size).toBe(0);
});

test('completes a download after the device storage was full', async () => {
  const {deviceA, deviceB} = await launchDevicePair();
  await addTrip(deviceA, {name: 'Walk'});
  interceptRequest(deviceB, 'downloadAsset', 'response', () =>
    deviceB.services.sql.setStorageFault('full'),
  );
  await syncInOrder(deviceB);

  deviceB.services.sql.setStorageFault('none');
  await syncInOrder(deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Ride', 'Walk']);
});

test.each<[string, (text: string) => string]>([
  ['is truncated', text => text.slice(0, -10)],
  ['is not JSON', () => 'binary\n'],
  ['has a latitude of 91', text => text.replace(',47,', ',91,')],
  ['has text for a number', text => text.replace(',47,', ',"47",')],
  ['has too many points', text => text + text],
])('skips a trip whose asset %s', async (_title, corruptText) => {
  const {deviceA, deviceB} = await launchDevicePair();
  const tripId = await addTrip(deviceA, {name: 'Corrupt'});
  await addTrip(deviceA, {name: 'Walk'});
  const {assets} = getCloudZone(deviceA);
  assets[tripId] = corruptText(assets[tripId] ?? '');

  await syncInOrder(deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Ride', 'Walk']);
  expect(getNotice(deviceB)).toBeNull();
});

test('skips a trip that another device deletes before its points are requested', async () => {
  const {deviceA, deviceB} = await launchDevicePair();
  const tripId = await addTrip(deviceA, {name: 'Walk'});
  interceptRequest(deviceB, 'downloadAsset', 'request', () =>
    deleteTripNow(deviceA, tripId),
  );

  await syncInOrder(deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Ride']);
  expect(getNotice(deviceB)).toBeNull();
});

test('does not download the points again after a rename', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();

  await setTripName(deviceA, tripId, 'Commute');
  await syncInOrder(deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Commute']);
  expect(countRequests(deviceB, 'downloadAsset')).toBe(1);
});

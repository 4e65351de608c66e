import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {
  createTestServices,
  launchTestApp,
  relaunchTestApp,
} from '../../../test/launchTestApp';
import {buildMeasurement} from '../../../test/trackBuilders';
import {selectLaunchStatus} from '../slices/interfaceSlice';
import {selectSettings, settingsChanged} from '../slices/settingsSlice';

test('keeps a changed setting across launches', async () => {
  const app = await launchTestApp();
  app.store.dispatch(settingsChanged({coordFormat: 'dms'}));

  const {store} = await relaunchTestApp(app);

  expect(selectSettings(store.getState()).coordFormat).toBe('dms');
});

test.each(['{"speedUnit"', 'null', '7'])(
  'launches with default settings when %s is stored',
  async json => {
    const services = await createTestServices();
    await services.keyValueStorage.setItem('settings', json);

    const {store} = await launchTestApp(services);

    expect(selectSettings(store.getState()).speedUnit).toBe('kmh');
    expect(selectLaunchStatus(store.getState())).toBe('ready');
  },
);

test('refuses a database from a newer release without changing it', async () => {
  const services = await createTestServices();
  await services.sql.executeQuery('PRAGMA user_version = 999');

  const {store} = await launchTestApp(services);

  expect(selectLaunchStatus(store.getState())).toBe('storageTooNew');
  expect(
    await services.sql.executeQuery('SELECT name FROM sqlite_schema'),
  ).toEqual([]);
});

test('removes the points of a trip that was left staged', async () => {
  const app = await launchTestApp();
  await storeSampleTrip(app.services, [[buildMeasurement()]]);
  await app.services.sql.executeQuery("UPDATE trips SET visibility = 'staged'");

  const {services} = await relaunchTestApp(app);

  expect(
    await services.sql.executeQuery('SELECT id FROM track_points'),
  ).toEqual([]);
});

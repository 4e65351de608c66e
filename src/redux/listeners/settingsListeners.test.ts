import {launchTestApp, waitUntilIdle} from '../../../test/launchTestApp';
import {selectToast} from '../slices/interfaceSlice';
import {settingsChanged} from '../slices/settingsSlice';

test('tells the user when a setting cannot be saved', async () => {
  const {services, store} = await launchTestApp();
  services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('disk is full'));

  store.dispatch(settingsChanged({coordFormat: 'dms'}));
  await waitUntilIdle();

  expect(selectToast(store.getState())).toEqual({
    messageKey: 'settings.saveFailed',
  });
});

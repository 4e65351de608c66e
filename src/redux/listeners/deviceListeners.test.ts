import {launchTestApp} from '../../../test/launchTestApp';
import {screenFocused} from '../slices/interfaceSlice';

test.each([
  ['Compass', true],
  ['Level', true],
  ['HeadUpDisplay', true],
  ['Trips', false],
  ['Settings', false],
])(
  'moving from Speed to %s sets keep-awake to %s',
  async (screenName, expected) => {
    const {services, store} = await launchTestApp();
    store.dispatch(screenFocused('Speed'));

    store.dispatch(screenFocused(screenName));

    expect(services.device.isKeptAwake).toBe(expected);
  },
);

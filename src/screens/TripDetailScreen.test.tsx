import {fireEvent, screen} from '@testing-library/react-native';
import {actAndWait, pressControl} from '../../test/renderApp';
import {advanceFrames, renderTripDetail} from '../../test/renderTripDetail';
import {GridRouteLine} from '../components/map/GridRouteLine';
import {ChartPlot} from '../components/tripDetail/chart/ChartPlot';
import {StatisticsSheet} from '../components/tripDetail/StatisticsSheet';

async function stepSpeedChart() {
  fireEvent(
    screen.getByRole('adjustable', {name: 'Speed'}),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'increment'},
    },
  );
  await advanceFrames();
}

async function replayFor(durationMs: number) {
  await pressControl('button', 'Replay');
  await advanceFrames(durationMs);
}

async function pressAndWaitForSheet(buttonName: string) {
  await pressControl('button', buttonName);
  await advanceFrames(400);
}

async function typeName(name: string) {
  await pressAndWaitForSheet('More actions');
  await pressAndWaitForSheet('Rename');
  fireEvent.changeText(screen.getByLabelText('Trip name'), name);
}

test('shows the statistics and the splits', async () => {
  await renderTripDetail();

  const elements = [
    ...screen.getAllByRole('group'),
    ...screen.getAllByRole('listitem'),
  ];

  expect(
    elements.map(({props}) => props['aria-label'].replaceAll('\u00a0', ' ')),
  ).toEqual(
    expect.arrayContaining([
      'Distance: 2.00 km',
      'Moving time: 3:20',
      'Average: 36 km/h',
      'Top speed: 36 km/h',
      'Total time: 3:20',
      'Pace: 1:40 /km',
      'Elev. gain: 0 m',
      'Min altitude: 500 m',
      'Max altitude: 500 m',
      'To 1.00 km: 36 km/h in 1:40',
      'To 2.00 km: 36 km/h in 1:40',
    ]),
  );
});

test('shows elevation but no speeds or replay for a track without times', async () => {
  await renderTripDetail({pointOverrides: {t: null, speedMps: null}});

  expect(screen.getByLabelText('Average: —')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Elevation');
  expect(screen.queryByRole('button', {name: 'Replay'})).toBeNull();
});

test.each([
  ['altitude', {altFusedM: null}, /No altitude was recorded/],
  ['movement', {lat: 47, speedMps: 0}, /stayed in one place/],
])('explains a trip without %s', async (_subject, pointOverrides, text) => {
  await renderTripDetail({pointOverrides});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('moves the cursor of both charts with a VoiceOver swipe', async () => {
  await renderTripDetail();

  await stepSpeedChart();

  expect(screen.getByText('0:10 · 0.10 km · 36 km/h')).toBeOnTheScreen();
  expect(screen.getByText('0:10 · 0.10 km · 500 m')).toBeOnTheScreen();
});

test('renders neither the screen nor the route while the cursor moves', async () => {
  await renderTripDetail();
  // A component gets a new props object whenever its parent renders.
  const getPropsObjects = () => [
    screen.UNSAFE_getByType(StatisticsSheet).props,
    screen.UNSAFE_getAllByType(GridRouteLine)[0]?.props,
    screen.UNSAFE_getAllByType(ChartPlot)[0]?.props,
  ];
  const initialPropsObjects = getPropsObjects();

  await stepSpeedChart();
  await replayFor(2090);

  expect(screen.getByText(/^0:30 · .* km\/h$/)).toBeOnTheScreen();
  getPropsObjects().forEach((props, index) =>
    expect(props).toBe(initialPropsObjects[index]),
  );
});

test('pauses the replay in the background', async () => {
  const {appLifecycle} = await renderTripDetail();
  await replayFor(500);

  await actAndWait(() => appLifecycle.setAppState('background'));

  expect(screen.getByRole('button', {name: 'Replay'})).toBeOnTheScreen();
});

test('starts a finished replay from the beginning', async () => {
  await renderTripDetail();
  await pressControl('radio', '60×');
  await replayFor(3500);
  await pressControl('radio', '1×');

  await replayFor(1500);

  expect(screen.getByText(/^0:01 · .* km\/h$/)).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name "%s"', async (name, expectedError) => {
  await renderTripDetail();
  await typeName(name);

  await pressControl('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('keeps the typed name for another attempt after a failed save', async () => {
  const {sql} = await renderTripDetail();
  await typeName('Lakeside');
  sql.setStorageFault('full');
  await pressControl('button', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  sql.setStorageFault('none');

  await pressAndWaitForSheet('Save');

  expect(screen.getByRole('heading', {name: 'Lakeside'})).toBeOnTheScreen();
});

test('says that a trip no longer exists when it is deleted during a rename', async () => {
  const {sql} = await renderTripDetail();
  await typeName('Lakeside');
  await sql.executeQuery('UPDATE trips SET deleted = 1');

  await pressControl('button', 'Save');

  expect(screen.getByText('This trip no longer exists')).toBeOnTheScreen();
});

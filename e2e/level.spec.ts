import {expect, test} from './fixtures';
import {getPosition} from './pointerActions';

test('acceptance check 8: reads 0.0° and turns green after Set zero', async ({
  app,
  page,
}) => {
  await app.launch({readings: {pitchDeg: 1.6, rollDeg: -0.7}});
  await app.openTab('Level');
  const highlight = page.getByTestId('instrument-highlight').last();
  await expect(page.getByLabel('Pitch: 1.6°')).toBeVisible();
  await expect(highlight).toHaveCSS('opacity', '0');

  await app.pressButton('Set zero');

  await expect(page.getByLabel('Pitch: 0.0°')).toBeVisible();
  await expect(page.getByLabel('Roll: 0.0°')).toBeVisible();
  await expect(highlight).toHaveCSS('opacity', '1');
  await expect(highlight.locator('stop').first()).toHaveAttribute(
    'stop-color',
    '#12873F',
  );
});

test('keeps the zero offset after a relaunch', async ({app, page}) => {
  await app.launch({readings: {pitchDeg: 3}});
  await app.openTab('Level');
  await expect(page.getByLabel('Pitch: 3.0°')).toBeVisible();
  await app.pressButton('Set zero');

  await app.relaunch();
  await app.setState({readings: {pitchDeg: 5}});
  await app.openTab('Level');

  await expect(page.getByLabel('Pitch: 2.0°')).toBeVisible();
});

test('moves the bubble up when the top edge is raised', async ({app, page}) => {
  await app.launch();
  await app.openTab('Level');
  const getBubbleY = async (label: string) =>
    (await getPosition(page.getByLabel(label))).y;
  const levelY = await getBubbleY('The phone is level');

  await app.setState({readings: {pitchDeg: 10}});

  await expect
    .poll(() => getBubbleY('The top edge is high'))
    .toBeLessThan(levelY - 50);
});

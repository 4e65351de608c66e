import {expect, test, testWithServer} from './fixtures';

testWithServer(
  'shows an address from the Django server on Compass',
  async ({app, page}) => {
    await app.launch({addressSource: 'server'});
    await app.openTab('Compass');
    const request = page.waitForRequest(/\/address\?/);

    await app.setFix({lat: 47.139213, lon: 9.522187});

    await expect(
      page.getByText('Städtle 32, 9490 Vaduz, Liechtenstein'),
    ).toBeVisible();
    expect(new URL((await request).url()).search).toBe(
      '?lat=47.1392&lon=9.5222',
    );
  },
);

test('fills in both addresses of a trip while Trip detail is open', async ({
  app,
  page,
}) => {
  await app.launch({
    sampleTrips: [
      {
        route: 'drive',
        name: 'Valley drive',
        startAddress: null,
        endAddress: null,
      },
    ],
  });
  await app.openTab('Trips');
  const addresses = page
    .getByText('5 Avenue Anatole France')
    .filter({visible: true});

  await page.getByText('Valley drive').click();
  await expect(addresses).toHaveCount(1);
  await app.advanceTime(30_000);

  await expect(addresses).toHaveCount(2);
});

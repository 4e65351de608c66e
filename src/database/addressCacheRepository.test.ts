import {launchTestApp} from '../../test/launchTestApp';
import {getPositionAt} from '../../test/trackBuilders';
import {cacheAddress, findCacheCandidate} from './addressCacheRepository';

async function createCache(
  addresses: {lat: number; lon: number; text: string}[],
) {
  const {sql} = (await launchTestApp()).services;
  for (const address of addresses) {
    await cacheAddress(sql, {
      ...address,
      fetchedAt: '2027-01-02T09:00:00.000Z',
    });
  }
  return sql;
}

test('keys an address by its coordinates rounded to 4 decimals', async () => {
  const sql = await createCache([
    {lat: 48.858222, lon: 2.2945, text: 'old'},
    {lat: 48.85818, lon: 2.29452, text: "Rue de l'Université"},
  ]);

  expect(
    await sql.executeQuery('SELECT key, text FROM cached_addresses'),
  ).toEqual([{key: '48.8582,2.2945', text: "Rue de l'Université"}]);
});

test('keeps the 2,000 newest addresses', async () => {
  const sql = await createCache(
    Array.from({length: 2005}, (_, index) => ({
      lat: index / 100,
      lon: 0,
      text: 'address',
    })),
  );

  expect(
    await sql.executeQuery(
      'SELECT count(*) AS rowCount, min(lat) AS oldestLat FROM cached_addresses',
    ),
  ).toEqual([{rowCount: 2000, oldestLat: 0.05}]);
});

test('ranks addresses by meters, not degrees', async () => {
  const sql = await createCache([
    {...getPositionAt(100), text: 'north'},
    {...getPositionAt(0, 90), text: 'east'},
  ]);

  expect(await findCacheCandidate(sql, getPositionAt(0), 250)).toMatchObject({
    text: 'east',
  });
});

test('finds the nearest address across the antimeridian', async () => {
  const sql = await createCache([
    {lat: 0, lon: 179.999, text: 'same side'},
    {lat: 0, lon: -179.9999, text: 'other side'},
  ]);

  expect(
    await findCacheCandidate(sql, {lat: 0, lon: 179.9999}, 250),
  ).toMatchObject({text: 'other side'});
});

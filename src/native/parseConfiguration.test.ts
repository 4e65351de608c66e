import {parseConfiguration} from './parseConfiguration';

test('reads the server URL and the map key', () => {
  const variables = {
    ADDRESS_SERVER_URL: 'https://address.example',
    GOOGLE_MAPS_API_KEY: 'map-key',
  };

  expect(parseConfiguration(variables)).toEqual({
    addressServerUrl: 'https://address.example',
    tileMapApiKey: 'map-key',
  });
});

test.each([undefined, '', ' '])('treats the value %p as unset', value => {
  const variables = {ADDRESS_SERVER_URL: value, GOOGLE_MAPS_API_KEY: value};

  expect(parseConfiguration(variables)).toStrictEqual({
    addressServerUrl: undefined,
    tileMapApiKey: undefined,
  });
});

test('ignores the map key when TILE_MAP_ENABLED is false', () => {
  const variables = {GOOGLE_MAPS_API_KEY: 'map-key', TILE_MAP_ENABLED: 'false'};

  expect(parseConfiguration(variables).tileMapApiKey).toBeUndefined();
});

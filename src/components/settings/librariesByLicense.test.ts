import {readFileSync} from 'node:fs';
import {dependencies} from '../../../package.json';
import {LIBRARIES_BY_LICENSE} from './librariesByLicense';

function readLicense(library) {
  return JSON.parse(
    readFileSync(`node_modules/${library}/package.json`, 'utf8'),
  ).license;
}

test('lists every dependency of the app under its license', () => {
  const expected = Object.keys(dependencies).map(
    library => `${library}: ${readLicense(library)}`,
  );

  const listed = Object.entries(LIBRARIES_BY_LICENSE).flatMap(
    ([license, libraries]) =>
      libraries.map(library => `${library}: ${license}`),
  );

  expect(listed.sort()).toEqual(expected.sort());
});

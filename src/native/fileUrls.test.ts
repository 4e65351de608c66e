import {convertPathToUrl, convertUrlToPath} from './fileUrls';

const PATH = '/tmp/Zürich #1 100%.gpx';
const FILE_URL = 'file:///tmp/Z%C3%BCrich%20%231%20100%25.gpx';

test('escapes a path in its URL', () => {
  expect(convertPathToUrl(PATH)).toBe(FILE_URL);
});

test('decodes a URL into its path', () => {
  expect(convertUrlToPath(FILE_URL)).toBe(PATH);
});

import fc from 'fast-check';
import {
  buildGpx,
  buildGpxPoint,
  buildGpxSegment,
  buildGpxTrack,
} from '../../../test/gpxBuilders';
import type {GpxTrack} from './gpxTrack';
import {readGpxTracks} from './readGpxTracks';

function createSource(content: string | Buffer) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    sizeBytes: bytes.length,
    readBytes: jest.fn(async (offset: number, length: number) =>
      bytes.subarray(offset, offset + length),
    ),
  };
}

async function readTracks(content: string | Buffer) {
  const tracks: GpxTrack[] = [];
  await readGpxTracks(createSource(content), track => {
    tracks.push(track);
  });
  return tracks;
}

async function readPoints(points: string) {
  const [track] = await readTracks(
    buildGpx(buildGpxTrack(`<trkseg>${points}</trkseg>`)),
  );
  return track?.segments[0]?.points;
}

function nestElements(depth: number) {
  return buildGpx('<a>'.repeat(depth - 1) + '</a>'.repeat(depth - 1));
}

// Longer than one chunk.
const DOCUMENT = buildGpx(
  buildGpxTrack(buildGpxSegment(undefined, 1000), 'Zürich loop'),
);

test.each([
  ['a byte order mark', `\ufeff${DOCUMENT}`],
  ['UTF-16LE', Buffer.from(`\ufeff${DOCUMENT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${DOCUMENT}`, 'utf16le').swap16()],
  ['Latin-1', Buffer.from(DOCUMENT.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['CRLF line ends', DOCUMENT.replace(/\n/g, '\r\n')],
  ['a namespace prefix', DOCUMENT.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['CDATA', DOCUMENT.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
  ['white space around text', DOCUMENT.replace(/>([^<\n]+)</g, '>\n\t $1 \n<')],
  ['white space before the declaration', `\n  ${DOCUMENT}`],
  ['a comment inside a name', DOCUMENT.replace('rich', '<!-- x -->rich')],
])('reads the same track from a file with %s', async (_variant, content) => {
  expect(await readTracks(content)).toEqual(await readTracks(DOCUMENT));
});

test('decodes a character that spans two chunks', async () => {
  const name = '山'.repeat(50_000);

  const [track] = await readTracks(buildGpx(buildGpxTrack('', name)));

  expect(track?.header.name).toBe(name);
});

test.each([
  ['<speed>4.5</speed><course>90</course>', {speedMps: 4.5, courseDeg: 90}],
  [
    '<extensions><speed>2</speed><hAcc>3.5</hAcc><vAcc>9</vAcc></extensions>',
    {speedMps: 2, hAccM: 3.5},
  ],
  [
    '<extensions><ns3:TrackPointExtension><ns3:speed>7</ns3:speed></ns3:TrackPointExtension></extensions>',
    {speedMps: 7},
  ],
  [
    '<extensions><o:accuracy_horizontal>8</o:accuracy_horizontal></extensions>',
    {hAccM: 8},
  ],
  ['<extensions><accuracy>12</accuracy></extensions>', {hAccM: 12}],
  [
    '<extensions><speed>-1</speed><hAcc>-1</hAcc></extensions>',
    {speedMps: null, hAccM: 5},
  ],
  ['<hdop>99</hdop>', {hAccM: 5}],
  ['<ele>-12.5</ele>', {altGpsM: -12.5, altFusedM: -12.5}],
  ['<ele> </ele>', {altFusedM: null}],
  ['<ele>1e25</ele>', {altFusedM: null}],
])('reads %s as %j', async (children, expected) => {
  expect(await readPoints(buildGpxPoint({children}))).toMatchObject([expected]);
});

test.each([
  'lat="91" lon="9"',
  'lat="47" lon="-181"',
  'lat="" lon="9"',
  'lat="NaN" lon="9"',
  'lat="47"',
])('skips a point with %s', async attributes => {
  const points = await readPoints(
    `${buildGpxPoint()}<trkpt ${attributes}><ele>1</ele></trkpt>`,
  );

  expect(points).toMatchObject([{lat: 47, lon: 9, altFusedM: null}]);
});

test.each([
  [
    'a name after the points',
    `<trk>${buildGpxSegment()}<name>Expected</name></trk>`,
  ],
  [
    'the track over its points',
    buildGpxTrack(
      buildGpxSegment(() => ({children: '<name>Point</name>'})),
      'Expected',
    ),
  ],
  [
    'the document over its author',
    '<metadata><name>Expected</name><author><name>Author</name></author></metadata><trk><name> </name></trk>',
  ],
])('names a track from %s', async (_source, content) => {
  const [track] = await readTracks(buildGpx(content));

  expect(track?.header.name).toBe('Expected');
});

test('splits 200,001 points into two parts that share a point', async () => {
  const points = '<trkpt lat="1" lon="2"/>'.repeat(200_001);

  const tracks = await readTracks(
    buildGpx(buildGpxTrack(`<trkseg>${points}</trkseg>`)),
  );

  expect(tracks.map(track => [track.partIndex, track.pointCount])).toEqual([
    [0, 200_000],
    [1, 2],
  ]);
});

test.each([
  ['an empty file', '', 'notGpx'],
  ['CSV', 'lat,lon\n47,9', 'notGpx'],
  ['KML', '<kml><Document/></kml>', 'notGpx'],
  ['a ZIP archive', Buffer.from([0x50, 0x4b, 3, 4, 0, 0]), 'notGpx'],
  ['33 levels of nesting', nestElements(33), 'tooDeep'],
  [
    'ISO-2022-KR',
    DOCUMENT.replace('UTF-8', 'ISO-2022-KR'),
    'unsupportedEncoding',
  ],
  ['two concatenated documents', DOCUMENT + DOCUMENT, 'malformed'],
  [
    'a custom entity',
    '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>',
    'malformed',
  ],
])('rejects %s', async (_kind, content, code) => {
  await expect(readTracks(content)).rejects.toMatchObject({code});
});

test('accepts 32 levels of nesting', async () => {
  expect(await readTracks(nestElements(32))).toEqual([]);
});

test('reports the line of an unescaped ampersand', async () => {
  await expect(
    readTracks(DOCUMENT.replace('Zürich', 'A & B')),
  ).rejects.toMatchObject({code: 'malformed', lineNumber: 4});
});

test('rejects a file over 500 MB without reading it', async () => {
  const source = {...createSource(DOCUMENT), sizeBytes: 500_000_001};

  await expect(readGpxTracks(source, jest.fn())).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(source.readBytes).not.toHaveBeenCalled();
});

test('rejects a truncated file from its first and last chunks alone', async () => {
  const source = createSource(
    buildGpx(buildGpxTrack().repeat(100)).slice(0, -50),
  );

  await expect(readGpxTracks(source, jest.fn())).rejects.toMatchObject({
    code: 'truncated',
  });
  expect(source.readBytes).toHaveBeenCalledTimes(2);
});

test('reports a cut anywhere inside the root element as truncation', async () => {
  const lengths = fc.integer({
    min: DOCUMENT.indexOf('<trk>'),
    max: DOCUMENT.length - 2,
  });

  await fc.assert(
    fc.asyncProperty(lengths, async length => {
      await expect(readTracks(DOCUMENT.slice(0, length))).rejects.toMatchObject(
        {code: 'truncated'},
      );
    }),
    {seed: 1, numRuns: 50},
  );
});

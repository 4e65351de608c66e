import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {createGpxParser} from './createGpxParser';
import {GpxError} from './GpxError';
import type {GpxTrack} from './gpxTrack';

const MAX_FILE_SIZE_BYTES = 500_000_000;
const CHUNK_SIZE_BYTES = 64 * 1024;
const ROOT_END_TAG_PATTERN = /<\/([\w.-]+:)?gpx\s*>/i;

interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

type DecodeChunk = (bytes: Uint8Array) => string;

function createDecoder(firstChunk: Uint8Array): DecodeChunk {
  const encoding = getEncoding(firstChunk, {defaultEncoding: 'utf-8'});
  try {
    const decoder = new TextDecoder(encoding);
    return bytes => decoder.decode(bytes, {stream: true});
  } catch {
    throw new GpxError(
      'unsupportedEncoding',
      `encoding must be Unicode or single-byte, got ${encoding}`,
    );
  }
}

/** Detects a truncated file from its last bytes, without parsing all that precedes them. */
async function assertRootEndTag(
  source: ByteSource,
  decodeChunk: DecodeChunk,
): Promise<void> {
  // An even offset keeps UTF-16 aligned.
  const evenSizeBytes = source.sizeBytes + (source.sizeBytes % 2);
  const offset = Math.max(0, evenSizeBytes - CHUNK_SIZE_BYTES);
  const lastChunk = await source.readBytes(offset, CHUNK_SIZE_BYTES);
  if (!ROOT_END_TAG_PATTERN.test(decodeChunk(lastChunk))) {
    throw new GpxError('truncated', `no gpx end tag follows byte ${offset}`);
  }
}

/**
 * Reads `source` in chunks and calls `processTrack` with each track and route, in document order.
 * It holds the points of at most one trip. Rejects with `GpxError` for a file that it cannot read.
 */
export async function readGpxTracks(
  source: ByteSource,
  processTrack: (track: GpxTrack) => void | Promise<void>,
  reportParsedBytes?: (byteCount: number) => void,
): Promise<{hasWaypoints: boolean}> {
  const {sizeBytes} = source;
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new GpxError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, got ${sizeBytes}`,
    );
  }
  const firstChunk = await source.readBytes(0, CHUNK_SIZE_BYTES);
  const decodeChunk = createDecoder(firstChunk);
  const parser = createGpxParser();

  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const isFirstChunk = offset === 0;
    const chunk = isFirstChunk
      ? firstChunk
      : await source.readBytes(offset, CHUNK_SIZE_BYTES);
    const tracks = parser.parseChunk(decodeChunk(chunk));
    if (isFirstChunk && parser.isRootOpen()) {
      await assertRootEndTag(source, createDecoder(firstChunk));
    }
    reportParsedBytes?.(offset + chunk.length);
    for (const track of tracks) {
      await processTrack(track);
    }
  }
  parser.closeDocument();
  return {hasWaypoints: parser.hasWaypoints()};
}

import {SaxesParser, type SaxesTagPlain} from 'saxes';
import {createTrackParser, type TrackParser} from './createTrackParser';
import {GpxError} from './GpxError';
import type {GpxTrack} from './gpxTrack';
import {parseName} from './gpxValues';

const MAX_NESTING_DEPTH = 32;
const ROOT_DEPTH = 1;
const TRACK_DEPTH = 2;

interface GpxParser {
  /** Returns the tracks that `xml` completes. */
  parseChunk(xml: string): GpxTrack[];
  closeDocument(): void;
  isRootOpen(): boolean;
  hasWaypoints(): boolean;
}

/** Creates an incremental parser of one document. Its methods throw `GpxError`. */
export function createGpxParser(): GpxParser {
  // Without namespace processing, because many producers use prefixes that they never declare.
  const xmlParser = new SaxesParser();
  const openElements: string[] = [];
  const completedTracks: GpxTrack[] = [];
  let trackParser: TrackParser | null = null;
  let documentName: string | null = null;
  let text = '';
  let lastTagLineNumber = 1;
  let hasContent = false;
  let hasRoot = false;
  let hasWaypoints = false;

  function openTopLevelElement(localName: string): void {
    hasWaypoints ||= localName === 'wpt';
    if (localName === 'trk' || localName === 'rte') {
      trackParser = createTrackParser(
        localName === 'trk' ? 'track' : 'route',
        documentName,
        track => completedTracks.push(track),
      );
    }
  }

  function openElement({name, attributes}: SaxesTagPlain): void {
    const localName = name.slice(name.indexOf(':') + 1).toLowerCase();
    const depth = openElements.push(localName);
    text = '';
    lastTagLineNumber = xmlParser.line;
    if (depth > MAX_NESTING_DEPTH) {
      throw new GpxError(
        'tooDeep',
        `nesting depth must be at most ${MAX_NESTING_DEPTH}, got ${depth}`,
      );
    }
    if (depth === ROOT_DEPTH && localName !== 'gpx') {
      throw new GpxError('notGpx', `root element must be gpx, got ${name}`);
    }
    hasRoot = true;
    if (depth === TRACK_DEPTH) {
      openTopLevelElement(localName);
    } else {
      trackParser?.openElement(localName, attributes);
    }
  }

  function closeElement(): void {
    const depth = openElements.length;
    const localName = openElements.pop() ?? '';
    if (trackParser && depth > TRACK_DEPTH) {
      trackParser.closeElement(localName, text, depth === TRACK_DEPTH + 1);
    } else if (trackParser) {
      trackParser.finishTrack();
      trackParser = null;
    } else if (localName === 'name') {
      const parentName = openElements.at(-1);
      if (parentName === 'gpx' || parentName === 'metadata') {
        documentName = parseName(text);
      }
    }
  }

  function appendText(addedText: string): void {
    text += addedText;
  }

  xmlParser.on('opentag', openElement);
  xmlParser.on('closetag', closeElement);
  xmlParser.on('text', appendText);
  xmlParser.on('cdata', appendText);
  xmlParser.on('error', ({message}) => {
    // saxes reports an unescaped ampersand only at the next semicolon or the end of the file.
    throw hasRoot
      ? new GpxError('malformed', message, lastTagLineNumber)
      : new GpxError('notGpx', message);
  });

  return {
    parseChunk(xml) {
      // XML forbids white space before its declaration, but templates often leave some.
      const content = hasContent ? xml : xml.trimStart();
      hasContent ||= content !== '';
      xmlParser.write(content);
      return completedTracks.splice(0);
    },
    closeDocument: () => xmlParser.close(),
    isRootOpen: () => openElements.length > 0,
    hasWaypoints: () => hasWaypoints,
  };
}

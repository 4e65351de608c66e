import {countGraphemes, graphemeSegments} from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that an emoji, a flag or a letter with its accent counts as one. */
export const MAX_TRIP_NAME_LENGTH = 60;

/** Surrounding whitespace does not count. */
export function getTripNameLength(name: string): number {
  return countGraphemes(name.trim());
}

export function getTripNameError(name: string): 'empty' | 'tooLong' | null {
  const length = getTripNameLength(name);
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_TRIP_NAME_LENGTH ? 'tooLong' : null;
}

/** Trims `name` and keeps its first `MAX_TRIP_NAME_LENGTH` grapheme clusters. The result may be empty. */
export function truncateTripName(name: string): string {
  const trimmedName = name.trim();
  let length = 0;
  for (const {index} of graphemeSegments(trimmedName)) {
    if (length === MAX_TRIP_NAME_LENGTH) {
      return trimmedName.slice(0, index).trimEnd();
    }
    length += 1;
  }
  return trimmedName;
}

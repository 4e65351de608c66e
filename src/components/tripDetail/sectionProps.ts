import type {TrackView} from '../../domain/route/trackView';
import type {Trip} from '../../domain/trip';
import type {TrackCursor} from '../../hooks/useTrackCursor';

export interface SectionProps {
  trip: Trip;
  /** Null while it loads. */
  track: TrackView | null;
  cursor: TrackCursor;
  width: number;
}

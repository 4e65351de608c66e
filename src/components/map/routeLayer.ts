import type {DerivedValue} from 'react-native-reanimated';
import type {Viewport} from '../../domain/route/mapCamera';
import type {Route} from '../../domain/route/route';
import type {TrackCursor} from '../../hooks/useTrackCursor';

export const ROUTE_LINE_WIDTH = 5;
export const ROUTE_OUTLINE_WIDTH = 9;

/** What the grid and the tile map both draw. */
export interface RouteLayerProps {
  route: Route;
  /** By speed band. */
  bandColors: readonly string[];
  cursor: TrackCursor;
  viewport: DerivedValue<Viewport>;
  width: number;
  height: number;
}

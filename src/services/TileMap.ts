import type {ReactElement, Ref} from 'react';
import type {Coordinates} from '../domain/coordinates';

export interface TileMapPolyline {
  coordinates: Coordinates[];
  color: string;
  width: number;
}

export interface TileMapMarker {
  position: Coordinates;
  /** Centered on `position`. It is drawn once and must not change. */
  icon: ReactElement;
}

export interface TileMapHandle {
  /** Moves `cursorMarker` without rendering. */
  moveCursorMarker(position: Coordinates): void;
}

/** A map that fills its parent. The camera moves whenever `center`, `scale` or `padding` changes. */
export interface TileMapProps {
  ref?: Ref<TileMapHandle>;
  /** Shown in the middle of the area inside `padding`. */
  center: Coordinates;
  /** The width of the whole world, in screen points. */
  scale: number;
  /** The edges that other views cover. The provider's logo stays clear of them. */
  padding?: {top: number; bottom: number};
  isInteractive: boolean;
  /** Later ones are drawn above earlier ones. */
  polylines?: TileMapPolyline[];
  markers?: TileMapMarker[];
  cursorMarker?: TileMapMarker;
  /** Called when tiles have been drawn, possibly more than once. No event reports a failure. */
  onLoad(): void;
}

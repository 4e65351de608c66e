import {line} from 'd3-shape';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {
  getFitScale,
  getMapBounds,
  projectCoordinates,
  unprojectPoint,
  type MapPoint,
} from '../../domain/route/mercator';
import {parseThumbnailPath} from '../../domain/route/thumbnailPath';
import {useTileMap} from '../../hooks/useTileMap';
import {useColors} from '../../theme/useColors';
import {buildGridPath} from './gridPaths';

const ROUTE_SIZE_FRACTION = 0.72;
const GRID_CELL_COUNT = 4;

interface RouteThumbnailProps {
  /** Null until the trip's downsampled track is built. */
  thumbnailPath: string | null;
  size: number;
  /** Each tile map is a full native map, so a list allows it only for visible rows at rest. */
  isTileMapAllowed: boolean;
}

/** The route is drawn in SVG at once. Tiles, in the same projection, replace the grid beneath it. */
export const RouteThumbnail = memo(function RouteThumbnail({
  thumbnailPath,
  size,
  isTileMapAllowed,
}: RouteThumbnailProps): ReactElement {
  const colors = useColors();
  const lines = (thumbnailPath ? parseThumbnailPath(thumbnailPath) : []).map(
    coordinates => coordinates.map(projectCoordinates),
  );
  const startPoint = lines[0]?.[0];
  const {TileMap, status, onLoad} = useTileMap(
    isTileMapAllowed && startPoint !== undefined,
  );

  const bounds = getMapBounds(lines.flat());
  const routeSize = size * ROUTE_SIZE_FRACTION;
  const scale = getFitScale(bounds, routeSize, routeSize);
  const getX = ({x}: MapPoint): number =>
    size / 2 + (x - bounds.center.x) * scale;
  const getY = ({y}: MapPoint): number =>
    size / 2 + (y - bounds.center.y) * scale;
  const buildLinePath = line(getX, getY).digits(1);
  const cellSize = size / GRID_CELL_COUNT;

  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      {TileMap && (
        <TileMap
          center={unprojectPoint(bounds.center)}
          scale={scale}
          isInteractive={false}
          onLoad={onLoad}
        />
      )}
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {status !== 'loaded' && (
          <>
            <Rect width={size} height={size} fill={colors.gridBackground} />
            <Path
              d={buildGridPath(size, size, cellSize, {
                x: cellSize / 2,
                y: cellSize / 2,
              })}
              stroke={colors.gridLine}
            />
          </>
        )}
        {startPoint && (
          <>
            <Path
              testID="thumbnail-route"
              d={lines.map(points => buildLinePath(points)).join('')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={getX(startPoint)}
              cy={getY(startPoint)}
              r={4}
              fill={colors.success}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          </>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {borderRadius: 12, overflow: 'hidden', pointerEvents: 'none'},
});

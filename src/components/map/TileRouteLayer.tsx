import {range} from 'd3-array';
import {
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Coordinates} from '../../domain/coordinates';
import {getViewportFitScale} from '../../domain/route/mapCamera';
import {unprojectPoint} from '../../domain/route/mercator';
import {getRouteCoordinates, type Route} from '../../domain/route/route';
import {useSettledValue} from '../../hooks/useSettledValue';
import type {
  TileMapHandle,
  TileMapMarker,
  TileMapPolyline,
  TileMapProps,
} from '../../services/TileMap';
import {useColors} from '../../theme/useColors';
import {MarkerIcon, type MarkerKind} from './MarkerIcon';
import {
  ROUTE_LINE_WIDTH,
  ROUTE_OUTLINE_WIDTH,
  type RouteLayerProps,
} from './routeLayer';

interface TileRouteLayerProps extends RouteLayerProps {
  TileMap: ComponentType<TileMapProps>;
  onLoad: () => void;
}

/** Returns one outline for each segment, followed by one line for each speed run. */
function buildPolylines(
  route: Route,
  bandColors: readonly string[],
  outlineColor: string,
): TileMapPolyline[] {
  const outlines: Coordinates[][] = [];
  const lines = route.runs.map(({band, startIndex, endIndex}, runIndex) => {
    const coordinates = range(startIndex, endIndex + 1).map(index =>
      getRouteCoordinates(route, index),
    );
    const continuesSegment = route.runs[runIndex - 1]?.endIndex === startIndex;
    const earlierCoordinates = continuesSegment ? outlines.pop() : undefined;
    outlines.push(earlierCoordinates?.concat(coordinates) ?? coordinates);
    const color = bandColors[band] ?? outlineColor;
    return {coordinates, color, width: ROUTE_LINE_WIDTH};
  });
  return outlines
    .map(coordinates => ({
      coordinates,
      color: outlineColor,
      width: ROUTE_OUTLINE_WIDTH,
    }))
    .concat(lines);
}

export function TileRouteLayer({
  TileMap,
  onLoad,
  route,
  bandColors,
  cursor: {sampleIndex},
  viewport,
  height,
}: TileRouteLayerProps): ReactElement | null {
  const colors = useColors();
  const mapRef = useRef<TileMapHandle>(null);
  const settledViewport = useSettledValue(viewport);
  const [firstCursorIndex, setFirstCursorIndex] = useState<number | null>(null);
  const polylines = useMemo(
    () => buildPolylines(route, bandColors, colors.surface),
    [route, bandColors, colors.surface],
  );

  function showCursor(index: number): void {
    if (firstCursorIndex === null) {
      setFirstCursorIndex(index);
    }
    mapRef.current?.moveCursorMarker(getRouteCoordinates(route, index));
  }

  useAnimatedReaction(
    () => sampleIndex.value,
    index => {
      if (index !== null) {
        scheduleOnRN(showCursor, index);
      }
    },
  );

  function buildMarker(kind: MarkerKind, index: number): TileMapMarker {
    return {
      position: getRouteCoordinates(route, index),
      icon: <MarkerIcon kind={kind} />,
    };
  }

  if (!settledViewport) {
    return null;
  }
  return (
    <TileMap
      ref={mapRef}
      center={unprojectPoint(route.bounds.center)}
      scale={getViewportFitScale(route.bounds, settledViewport)}
      padding={{
        top: settledViewport.top,
        bottom: height - settledViewport.bottom,
      }}
      isInteractive
      polylines={polylines}
      markers={[
        buildMarker('end', route.xs.length - 1),
        buildMarker('start', 0),
      ]}
      cursorMarker={
        firstCursorIndex === null
          ? undefined
          : buildMarker('cursor', firstCursorIndex)
      }
      onLoad={onLoad}
    />
  );
}

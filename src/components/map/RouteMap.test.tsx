import {fireEvent, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {actAndWait, pressControl} from '../../../test/renderApp';
import {advanceFrames, renderTripDetail} from '../../../test/renderTripDetail';
import {getPositionAt} from '../../../test/trackBuilders';
import type {TileMapProps} from '../../services/TileMap';

const moveCursorMarker = jest.fn();

function FakeTileMap({ref, ...props}: TileMapProps) {
  useImperativeHandle(ref, () => ({moveCursorMarker}));
  return <View testID="tile-map" {...props} />;
}

function loadTiles() {
  fireEvent(screen.getByTestId('tile-map'), 'load');
}

function getMapState() {
  return {
    hasTileMap: screen.queryByTestId('tile-map') !== null,
    hasGrid: screen.queryByRole('img', {name: 'Map of the route'}) !== null,
    hasNote: screen.queryByText('Map unavailable') !== null,
  };
}

test('draws the grid with a note when there is no tile map', async () => {
  await renderTripDetail({TileMap: null});

  expect(getMapState()).toMatchObject({hasGrid: true, hasNote: true});
});

describe('with a tile map', () => {
  const renderWithTileMap = () => renderTripDetail({TileMap: FakeTileMap});

  test('draws the grid without a note while tiles load', async () => {
    await renderWithTileMap();

    expect(getMapState()).toEqual({
      hasTileMap: true,
      hasGrid: true,
      hasNote: false,
    });
  });

  test('adds the note when no tiles have loaded after 6 s', async () => {
    await renderWithTileMap();

    await advanceFrames(6000);

    expect(getMapState()).toMatchObject({hasGrid: true, hasNote: true});
  });

  test.each([0, 6000])(
    'removes the grid when tiles load after %d ms',
    async delayMs => {
      await renderWithTileMap();
      await advanceFrames(delayMs);

      loadTiles();

      expect(getMapState()).toMatchObject({hasGrid: false, hasNote: false});
    },
  );

  test('returns to the grid with a note when the phone goes offline', async () => {
    const {connectivity} = await renderWithTileMap();
    loadTiles();

    await actAndWait(() => connectivity.setIsOnline(false));

    expect(getMapState()).toEqual({
      hasTileMap: false,
      hasGrid: true,
      hasNote: true,
    });
  });

  test('unmounts the tile map in the background', async () => {
    const {appLifecycle} = await renderWithTileMap();

    await actAndWait(() => appLifecycle.setAppState('background'));

    expect(getMapState().hasTileMap).toBe(false);
  });

  test('moves the marker to the end of the route during a replay', async () => {
    await renderWithTileMap();
    await pressControl('radio', '60×');

    await pressControl('button', 'Replay');
    await advanceFrames(3500);

    expect(moveCursorMarker).toHaveBeenLastCalledWith({
      lat: expect.closeTo(getPositionAt(2000).lat, 5),
      lon: expect.closeTo(9, 5),
    });
  });
});

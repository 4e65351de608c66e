import {act, renderHook} from '@testing-library/react-native';
import {useSettledIndexes} from './useSettledIndexes';

jest.useFakeTimers();

function scrollForOneSecond() {
  const {result} = renderHook(useSettledIndexes);
  result.current.onViewableItemsChanged({
    viewableItems: [{index: 7}, {index: 8}],
  });
  for (let eventCount = 0; eventCount < 10; eventCount += 1) {
    act(() => jest.advanceTimersByTime(100));
    result.current.onScroll();
  }
  return result;
}

test('reports no new index while the list scrolls', () => {
  const result = scrollForOneSecond();

  expect(result.current.settledIndexes).toEqual([]);
});

test('reports the visible indexes once scrolling has stopped', () => {
  const result = scrollForOneSecond();

  act(() => jest.advanceTimersByTime(200));

  expect(result.current.settledIndexes).toEqual([7, 8]);
});

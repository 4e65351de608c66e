import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Measures the view that gets the returned `onLayout`. The size is 0 × 0 before the first layout. */
export function useLayoutSize(): [
  size: Size,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A hidden screen has no width. Keeping its last size avoids an empty frame when it returns.
    if (width > 0) {
      setSize(previous =>
        previous.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}

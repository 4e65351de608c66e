import {useBottomSheet} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDerivedValue} from 'react-native-reanimated';
import {useWorkletState} from '../../hooks/useWorkletState';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {SHEET_HANDLE_HEIGHT, SheetGrabber} from '../common/SheetGrabber';
import {Touchable} from '../common/Touchable';

const HIGHEST_INDEX = 2;

/** Pressing it steps through the sheet's positions, for people who cannot drag. */
export function SheetHandle(): ReactElement {
  const {t} = useTranslation();
  const {animatedIndex, snapToIndex} = useBottomSheet();
  const isHighest = useWorkletState(
    useDerivedValue(() => Math.round(animatedIndex.value) === HIGHEST_INDEX),
  );

  function snapToNextPosition(): void {
    // A press that ends a drag finds the sheet between two positions.
    if (Number.isInteger(animatedIndex.value)) {
      snapToIndex(isHighest ? 0 : animatedIndex.value + 1);
    }
  }

  return (
    <Touchable
      label={t(`tripDetail.sheet.${isHighest ? 'collapse' : 'expand'}`)}
      hitSlop={(MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT) / 2}
      onPress={snapToNextPosition}>
      <SheetGrabber />
    </Touchable>
  );
}

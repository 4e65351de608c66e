import Scan from 'lucide-react-native/icons/scan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import type {MapCamera} from '../../domain/route/mapCamera';
import type {MapPoint} from '../../domain/route/mercator';
import {useWorkletState} from '../../hooks/useWorkletState';
import {IconButton} from '../common/IconButton';

interface FitRouteButtonProps {
  camera: DerivedValue<MapCamera>;
  routeCenter: MapPoint;
  onPress: () => void;
}

/** Shown only after the user has panned or zoomed. */
export function FitRouteButton({
  camera,
  routeCenter,
  onPress,
}: FitRouteButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const hasMoved = useWorkletState(
    useDerivedValue(() => {
      const {x, y, zoom} = camera.value;
      return zoom !== 1 || x !== routeCenter.x || y !== routeCenter.y;
    }),
  );
  if (!hasMoved) {
    return null;
  }
  return (
    <IconButton
      label={t('tripDetail.map.fitRoute')}
      icon={Scan}
      color="accent"
      fill="surface"
      onPress={onPress}
    />
  );
}

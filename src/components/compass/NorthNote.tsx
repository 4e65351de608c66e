import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HeadingStore} from '../../hooks/useHeading';
import {useSetting} from '../../hooks/useSetting';
import {useAppSelector} from '../../redux/hooks';
import {selectGpsStatus} from '../../redux/slices/readingsSlice';
import {AppText} from '../common/AppText';
import {useAppliedNorthRef} from './useAppliedNorthRef';

/** Says why the badge shows Magnetic although True is chosen. */
export function NorthNote({
  headingStore,
}: {
  headingStore: HeadingStore;
}): ReactElement | null {
  const {t} = useTranslation();
  const [northRef] = useSetting('northRef');
  const appliedNorthRef = useAppliedNorthRef(headingStore);
  const gpsStatus = useAppSelector(selectGpsStatus);
  if (appliedNorthRef === northRef) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color="onDark"
      align="right"
      maxFontSizeMultiplier={1.3}>
      {t(
        gpsStatus === 'noFix'
          ? 'compass.north.needsFix'
          : 'compass.north.unavailable',
      )}
    </AppText>
  );
}

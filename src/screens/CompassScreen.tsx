import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InstrumentLayout} from '../components/common/InstrumentLayout';
import {LocationOffCard} from '../components/common/LocationOffCard';
import {CompassHint} from '../components/compass/CompassHint';
import {CompassInstrument} from '../components/compass/CompassInstrument';
import {NorthBadge} from '../components/compass/NorthBadge';
import {NorthNote} from '../components/compass/NorthNote';
import {PositionCard} from '../components/compass/PositionCard';
import {useHeading} from '../hooks/useHeading';
import {useAppSelector} from '../redux/hooks';
import {selectHasLocationPermission} from '../redux/slices/deviceSlice';

export function CompassScreen(): ReactElement {
  const {t} = useTranslation();
  const headingStore = useHeading();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);

  return (
    <InstrumentLayout
      title={t('common.tabs.Compass')}
      accessory={<NorthBadge headingStore={headingStore} />}
      instrument={
        <>
          <NorthNote headingStore={headingStore} />
          <CompassInstrument headingStore={headingStore} />
          <CompassHint headingStore={headingStore} />
        </>
      }
      cards={
        hasLocationPermission ? (
          <PositionCard />
        ) : (
          <LocationOffCard description={t('compass.locationOffDescription')} />
        )
      }
    />
  );
}

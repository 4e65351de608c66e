import Route from 'lucide-react-native/icons/route';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripTotals} from '../../domain/tripList';
import {useFormatter} from '../../hooks/useFormatter';
import {useSetting} from '../../hooks/useSetting';
import {ScreenHeader} from '../common/ScreenHeader';
import {ImportChip} from '../gpx/ImportChip';
import {formatTripTotals} from './formatTripTotals';

interface TripsHeaderProps {
  /** Null while there is no trip to count. */
  totals: TripTotals | null;
}

export const TripsHeader = memo(function TripsHeader({
  totals,
}: TripsHeaderProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isSyncEnabled] = useSetting('syncEnabled');
  const descriptionKey = isSyncEnabled
    ? 'trips.syncedDescription'
    : 'trips.localDescription';
  return (
    <ScreenHeader
      icon={Route}
      title={t('common.tabs.Trips')}
      description={
        totals ? formatTripTotals(totals, t, formatter) : t(descriptionKey)
      }
      accessory={<ImportChip />}
    />
  );
});

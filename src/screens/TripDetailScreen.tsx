import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TripDetail} from '../components/tripDetail/TripDetail';
import {TripHeader} from '../components/tripDetail/TripHeader';
import {TripStatusView} from '../components/tripDetail/TripStatusView';
import {findVisibleTrip} from '../database/tripRepository';
import {useTripsQuery} from '../hooks/useTripsQuery';
import type {RootRoutes} from '../navigation/routes';
import type {SqlDriver} from '../services/SqlDriver';

export function TripDetailScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'TripDetail'>): ReactElement {
  const {t} = useTranslation();
  const {tripId} = route.params;
  const [result, retry] = useTripsQuery(
    useCallback((sql: SqlDriver) => findVisibleTrip(sql, tripId), [tripId]),
  );

  if (result.status === 'loaded' && result.data) {
    return <TripDetail key={result.data.id} trip={result.data} />;
  }
  return (
    <>
      <TripHeader title={t('tripDetail.title')} />
      <TripStatusView
        status={result.status === 'loaded' ? 'missing' : result.status}
        onRetry={retry}
      />
    </>
  );
}

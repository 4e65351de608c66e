import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '../../domain/trip';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {useTrackView} from '../../hooks/useTrackView';
import {useTripAddressLookup} from '../../hooks/useTripAddressLookup';
import {formatTripPeriod} from '../../i18n/formatTripPeriod';
import {TripActions} from './TripActions';
import {TripHeader} from './TripHeader';
import {TripMapAndSheet} from './TripMapAndSheet';
import {TripStatusView} from './TripStatusView';

export function TripDetail({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const formatter = useFormatter();
  const [trackResult, retry] = useTrackView(trip.id);
  useTripAddressLookup(trip);

  return (
    <>
      <TripHeader
        title={trip.name}
        subtitle={formatTripPeriod(trip, clock.getTimeMs(), t, formatter)}
        actions={<TripActions trip={trip} />}
      />
      {trackResult.status === 'failed' ? (
        <TripStatusView status="failed" onRetry={retry} />
      ) : (
        <TripMapAndSheet
          trip={trip}
          track={trackResult.status === 'loaded' ? trackResult.data : null}
        />
      )}
    </>
  );
}

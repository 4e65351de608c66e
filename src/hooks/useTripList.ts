import {useEffect, useState} from 'react';
import type {TripList} from '../domain/tripList';
import {useAppSelector} from '../redux/hooks';
import {selectTripsRevision} from '../redux/slices/tripsSlice';
import {createTripListLoader} from './createTripListLoader';
import {useServices} from './useServices';
import type {QueryResult} from './useTripsQuery';

interface TripListQuery {
  result: QueryResult<TripList>;
  loadNextPage: () => void;
  reloadList: () => void;
}

/** Keeps the paged list up to date. The earlier result stays until the new one arrives. */
export function useTripList(searchText: string): TripListQuery {
  const services = useServices();
  const revision = useAppSelector(selectTripsRevision);
  const [result, setResult] = useState<QueryResult<TripList>>({
    status: 'loading',
  });
  const [loader] = useState(() => createTripListLoader(services, setResult));

  useEffect(() => {
    loader.reloadList(searchText);
  }, [loader, searchText, revision]);

  return {
    result,
    loadNextPage: loader.loadNextPage,
    reloadList: () => loader.reloadList(searchText),
  };
}

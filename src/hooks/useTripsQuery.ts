import {useEffect, useReducer, useState} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectTripsRevision} from '../redux/slices/tripsSlice';
import type {SqlDriver} from '../services/SqlDriver';
import {useServices} from './useServices';

export type QueryResult<Data> =
  {status: 'loading'} | {status: 'failed'} | {status: 'loaded'; data: Data};

/**
 * Runs `query`, which must be memoized, and runs it again whenever trips change. The earlier
 * result stays until the new one arrives.
 */
export function useTripsQuery<Data>(
  query: (sql: SqlDriver) => Promise<Data>,
): [result: QueryResult<Data>, retry: () => void] {
  const {sql, logError} = useServices();
  const revision = useAppSelector(selectTripsRevision);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<QueryResult<Data>>({status: 'loading'});

  useEffect(() => {
    let isCurrent = true;
    async function runQuery(): Promise<QueryResult<Data>> {
      try {
        return {status: 'loaded', data: await query(sql)};
      } catch (error) {
        logError('querying trips failed', error);
        return {status: 'failed'};
      }
    }
    runQuery().then(nextResult => {
      if (isCurrent) {
        setResult(nextResult);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [query, sql, logError, revision, retryCount]);

  return [result, retry];
}

import {useEffect, useState, type ReactElement} from 'react';
import {TripListMessage} from '../components/trips/TripListMessage';
import {TripListSkeleton} from '../components/trips/TripListSkeleton';
import {TripListView} from '../components/trips/TripListView';
import {TripSearchField} from '../components/trips/TripSearchField';
import {TripsHeader} from '../components/trips/TripsHeader';
import {useTripList} from '../hooks/useTripList';
import {useAppSelector} from '../redux/hooks';
import {selectImportReport} from '../redux/slices/gpxTransferSlice';

export function TripsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const {result, loadNextPage, reloadList} = useTripList(searchText.trim());
  const list = result.status === 'loaded' ? result.data : null;
  const hasTrips = list !== null && list.totals.tripCount > 0;
  const importReport = useAppSelector(selectImportReport);

  // An earlier search would hide the imported trips.
  useEffect(() => {
    if (importReport) {
      setSearchText('');
    }
  }, [importReport]);

  function renderContent(): ReactElement {
    if (result.status === 'loading') {
      return <TripListSkeleton />;
    }
    if (!list || list.trips.length === 0) {
      return (
        <TripListMessage
          list={list}
          onRetry={reloadList}
          onClearSearch={() => setSearchText('')}
        />
      );
    }
    // The key starts the results of each search at the top.
    return (
      <TripListView
        key={list.searchText}
        list={list}
        onEndReached={loadNextPage}
      />
    );
  }

  return (
    <>
      <TripsHeader totals={hasTrips ? list.totals : null} />
      {(hasTrips || searchText !== '') && (
        <TripSearchField text={searchText} onChangeText={setSearchText} />
      )}
      {renderContent()}
    </>
  );
}

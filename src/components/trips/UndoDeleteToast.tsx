import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectUndoableTripIds,
  selectUnrestoredTripIds,
} from '../../redux/slices/tripDeletionSlice';
import {restoreTrips} from '../../redux/thunks/tripDeletionThunks';
import {Toast} from '../common/Toast';

export function UndoDeleteToast(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const undoableTripIds = useAppSelector(selectUndoableTripIds);
  const unrestoredTripIds = useAppSelector(selectUnrestoredTripIds);

  return (
    <>
      {unrestoredTripIds.length > 0 && (
        <Toast
          message={t('trips.restoreFailed', {count: unrestoredTripIds.length})}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(restoreTrips(unrestoredTripIds)),
          }}
        />
      )}
      {undoableTripIds.length > 0 && (
        <Toast
          message={t('trips.deleted', {count: undoableTripIds.length})}
          action={{
            label: t('trips.undo'),
            onPress: () => dispatch(restoreTrips(undoableTripIds)),
          }}
        />
      )}
    </>
  );
}

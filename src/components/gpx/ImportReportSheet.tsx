import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectImportReport,
  transferResultDismissed,
} from '../../redux/slices/gpxTransferSlice';
import {pickGpxFiles} from '../../redux/thunks/gpxImportThunks';
import type {ButtonProps} from '../common/Button';
import {Sheet} from '../common/Sheet';
import {ImportFailureRow} from './ImportFailureRow';

export function ImportReportSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const report = useAppSelector(selectImportReport);
  const [canShowTrips] = useSetting('hasCompletedFirstLaunch');

  if (!report) {
    return <Sheet isVisible={false} title="" />;
  }
  const {importedTripIds, duplicateTripIds, failures} = report;
  const hasNewTrips = importedTripIds.length > 0;
  const tripIds = hasNewTrips ? importedTripIds : duplicateTripIds;
  const onlyTripId = tripIds.length === 1 ? tripIds[0] : undefined;

  function dismissReport(): void {
    dispatch(transferResultDismissed());
  }

  function showTrips(): void {
    dismissReport();
    navigation.navigate('Tabs', {screen: 'Trips'}, {pop: true});
    if (onlyTripId) {
      navigation.navigate('TripDetail', {tripId: onlyTripId});
    }
  }

  function pickOtherFiles(): void {
    dismissReport();
    dispatch(pickGpxFiles());
  }

  function getTitle(): string {
    if (hasNewTrips) {
      return t('gpx.import.imported', {count: importedTripIds.length});
    }
    return t(
      tripIds.length > 0 ? 'gpx.import.nothingNew' : 'gpx.import.failed',
    );
  }

  function getActions(): ButtonProps[] {
    if (tripIds.length === 0) {
      return [
        {label: t('gpx.import.chooseAnother'), onPress: pickOtherFiles},
        {
          label: t('common.close'),
          onPress: dismissReport,
          variant: 'secondary',
        },
      ];
    }
    const done = {label: t('common.done'), onPress: dismissReport};
    const show = {
      label: t(onlyTripId ? 'gpx.import.showTrip' : 'gpx.import.showTrips'),
      onPress: showTrips,
    };
    return canShowTrips ? [show, {...done, variant: 'secondary'}] : [done];
  }

  return (
    <Sheet
      isVisible
      onDismiss={dismissReport}
      title={getTitle()}
      description={
        duplicateTripIds.length > 0
          ? t('gpx.import.duplicates', {count: duplicateTripIds.length})
          : undefined
      }
      actions={getActions()}>
      {failures.map((failure, index) => (
        <ImportFailureRow key={index} {...failure} />
      ))}
    </Sheet>
  );
}

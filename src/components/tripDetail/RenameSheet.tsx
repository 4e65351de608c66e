import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '../../domain/trip';
import {getTripNameError, MAX_TRIP_NAME_LENGTH} from '../../domain/tripName';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch} from '../../redux/hooks';
import {renameTrip} from '../../redux/thunks/renameTrip';
import {Sheet} from '../common/Sheet';
import {TripNameField} from './TripNameField';

interface RenameSheetProps {
  trip: Trip;
  isVisible: boolean;
  onClose: () => void;
}

type RenameError = ReturnType<typeof getTripNameError> | 'saveFailed';

export function RenameSheet({
  trip,
  isVisible,
  onClose,
}: RenameSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {logError} = useServices();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [error, setError] = useState<RenameError>(null);
  const name = typedName ?? trip.name;

  function changeName(text: string): void {
    setTypedName(text);
    // Clearing the field to type a new name is no error until the user saves.
    setError(getTripNameError(text) === 'tooLong' ? 'tooLong' : null);
  }

  function closeSheet(): void {
    setTypedName(null);
    setError(null);
    onClose();
  }

  async function saveName(text: string): Promise<void> {
    const nameError = getTripNameError(text);
    setError(nameError);
    if (nameError) {
      return;
    }
    try {
      if (text.trim() !== trip.name) {
        await dispatch(renameTrip(trip.id, text));
      }
      closeSheet();
    } catch (saveError) {
      logError(`renaming trip ${trip.id} failed`, saveError);
      setError('saveFailed');
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      // Typed text is discarded only by Cancel, never by a swipe or a tap outside.
      onDismiss={name === trip.name ? closeSheet : undefined}
      title={t('tripDetail.rename.title')}
      actions={[
        {label: t('common.save'), onPress: () => saveName(name)},
        {label: t('common.cancel'), variant: 'plain', onPress: closeSheet},
      ]}>
      <TripNameField
        name={name}
        errorText={
          error &&
          t(`tripDetail.rename.${error}`, {maxLength: MAX_TRIP_NAME_LENGTH})
        }
        onChange={changeName}
        onSubmit={saveName}
      />
    </Sheet>
  );
}

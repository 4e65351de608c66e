import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '../redux/hooks';
import {stopTrip} from '../redux/thunks/recorderCommands';

/** Returns a function that stops the recording and opens the saved trip. */
export function useStopTrip(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async () => {
    const tripId = await dispatch(stopTrip());
    if (tripId) {
      navigation.navigate('TripDetail', {tripId});
    }
  };
}

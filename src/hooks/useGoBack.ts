import {useNavigation} from '@react-navigation/native';

/** Returns a function that leaves the screen. Calling it twice, as a double tap does, leaves only once. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

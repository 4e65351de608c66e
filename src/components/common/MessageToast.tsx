import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsInForeground} from '../../redux/slices/deviceSlice';
import {selectToast, toastExpired} from '../../redux/slices/interfaceSlice';
import {Toast} from './Toast';

const TOAST_DURATION_MS = 4000;

/** Shows the store's toast. One that is raised in the background waits for the user's return. */
export function MessageToast(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const isInForeground = useAppSelector(selectIsInForeground);

  useEffect(() => {
    if (!toast || !isInForeground) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(toastExpired()),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast, isInForeground]);

  if (!toast) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Toast message={t(toast.messageKey)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});

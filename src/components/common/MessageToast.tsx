import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks';
import {selectToast} from '../../redux/slices/interfaceSlice';
import {Toast} from './Toast';

export function MessageToast(): ReactElement | null {
  const {t} = useTranslation();
  const toast = useAppSelector(selectToast);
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

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks';
import {
  selectAddressText,
  selectMissingAddressReason,
} from '../../redux/selectors/addressSelectors';
import {AppText} from '../common/AppText';
import {IconBadge} from '../common/IconBadge';

export function AddressRow(): ReactElement {
  const {t} = useTranslation();
  const text = useAppSelector(selectAddressText);
  const reason = useAppSelector(selectMissingAddressReason);
  const isUnavailable = text === null && reason === 'unavailable';
  return (
    <View style={styles.row}>
      <IconBadge icon={isUnavailable ? MapPinOff : MapPin} />
      <AppText
        variant="bodyStrong"
        color={text === null ? 'textMuted' : 'text'}
        style={styles.text}>
        {text ?? t(`compass.address.${reason}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as two lines, so that the card keeps its size when an address arrives.
  row: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/deviceSlice';
import {enableLocation} from '../../redux/thunks/deviceThunks';
import {InfoCard} from './InfoCard';

/** `description` says what the current screen needs the location for. */
export function LocationOffCard({
  description,
}: {
  description: string;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {location} = useAppSelector(selectPermissions);
  return (
    <InfoCard
      icon={MapPinOff}
      title={t('common.locationOff')}
      description={description}
      action={{
        label: t(
          location === 'undetermined'
            ? 'common.continue'
            : 'common.openSettings',
        ),
        onPress: () => dispatch(enableLocation()),
      }}
    />
  );
}

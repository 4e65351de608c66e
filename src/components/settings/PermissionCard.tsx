import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isPermissionGranted,
  type PermissionName,
} from '../../domain/permissionState';
import {useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/deviceSlice';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {InfoCard} from '../common/InfoCard';

const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  locationWhenInUse: MapPin,
  locationAlways: Lock,
  preciseLocation: LocateFixed,
  motion: Mountain,
};

interface PermissionCardProps {
  name: PermissionName;
  /** Shown while the permission is not granted. */
  missingText?: string;
}

export function PermissionCard({
  name,
  missingText,
}: PermissionCardProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isGranted = useAppSelector(state =>
    isPermissionGranted(selectPermissions(state), name),
  );
  return (
    <InfoCard
      icon={PERMISSION_ICONS[name]}
      title={t(`settings.permissions.${name}.title`)}
      description={t(`settings.permissions.${name}.description`)}
      accessory={
        isGranted ? (
          <View
            accessible
            role="img"
            aria-label={t('settings.permissions.granted')}
            style={styles.status}>
            <CircleCheck size={26} color={colors.success} />
          </View>
        ) : (
          <AppText variant="captionStrong" color="error" style={styles.status}>
            {missingText}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {alignSelf: 'center'},
});

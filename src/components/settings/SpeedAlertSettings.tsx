import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getDefaultSpeedLimitMps,
  stepSpeedLimitMps,
} from '../../domain/speedLimit';
import {useFormatter} from '../../hooks/useFormatter';
import {useSetting} from '../../hooks/useSetting';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';
import {SwitchRow} from './SwitchRow';

export function SpeedAlertSettings(): ReactElement {
  const {t} = useTranslation();
  const {formatSpeed} = useFormatter();
  const [speedUnit] = useSetting('speedUnit');
  const [limitMps, setLimitMps] = useSetting('speedLimitMps');
  const [isAudible, setIsAudible] = useSetting('isSpeedAlertAudible');

  return (
    <SettingsSection title={t('settings.speedAlert.title')}>
      <SwitchRow
        title={t('settings.speedAlert.enable')}
        isOn={limitMps !== null}
        onChange={isOn =>
          setLimitMps(isOn ? getDefaultSpeedLimitMps(speedUnit) : null)
        }
      />
      {limitMps !== null && (
        <>
          <SettingRow title={t('settings.speedAlert.limit')}>
            <View style={styles.stepper}>
              <IconButton
                label={t('settings.speedAlert.decrease')}
                icon={Minus}
                color="accent"
                fill="accentSurface"
                onPress={() =>
                  setLimitMps(stepSpeedLimitMps(limitMps, speedUnit, 'down'))
                }
              />
              <AppText variant="headline" align="center" style={styles.limit}>
                {formatSpeed(limitMps).text}
              </AppText>
              <IconButton
                label={t('settings.speedAlert.increase')}
                icon={Plus}
                color="accent"
                fill="accentSurface"
                onPress={() =>
                  setLimitMps(stepSpeedLimitMps(limitMps, speedUnit, 'up'))
                }
              />
            </View>
          </SettingRow>
          <SwitchRow
            title={t('settings.speedAlert.sound')}
            isOn={isAudible}
            onChange={setIsAudible}
          />
        </>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  limit: {minWidth: 88},
});

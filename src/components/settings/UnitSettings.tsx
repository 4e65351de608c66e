import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDistanceUnit, SPEED_UNITS} from '../../domain/units';
import {useSetting} from '../../hooks/useSetting';
import {AppText} from '../common/AppText';
import {ChoiceRow} from './ChoiceRow';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

export function UnitSettings(): ReactElement {
  const {t} = useTranslation();
  const [speedUnit] = useSetting('speedUnit');
  return (
    <SettingsSection title={t('settings.units.title')}>
      <ChoiceRow
        title={t('common.statistics.speed')}
        settingName="speedUnit"
        options={SPEED_UNITS}
        formatOption={unit => t(`common.units.${unit}`)}
      />
      <SettingRow
        title={t('common.statistics.distance')}
        description={t('settings.units.distanceDescription')}>
        <AppText color="textMuted">
          {t(`settings.units.${getDistanceUnit(speedUnit)}`)}
        </AppText>
      </SettingRow>
      <ChoiceRow
        title={t('settings.units.coordinates')}
        settingName="coordFormat"
        options={['dd', 'dms']}
        formatOption={format => t(`settings.units.${format}`)}
      />
      <ChoiceRow
        title={t('settings.units.north')}
        settingName="northRef"
        options={['magnetic', 'true']}
        formatOption={northRef => t(`settings.units.${northRef}`)}
      />
    </SettingsSection>
  );
}

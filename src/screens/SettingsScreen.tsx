import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../components/common/AppText';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {LinkRow} from '../components/settings/LinkRow';
import {LockScreenSetting} from '../components/settings/LockScreenSetting';
import {SettingsSection} from '../components/settings/SettingsSection';
import {SpeedAlertSettings} from '../components/settings/SpeedAlertSettings';
import {UnitSettings} from '../components/settings/UnitSettings';
import {SyncSettings} from '../components/sync/SyncSettings';
import {useServices} from '../hooks/useServices';
import {useSetting} from '../hooks/useSetting';
import {LANGUAGE_NAMES} from '../i18n/languageNames';
import {useAppDispatch} from '../redux/hooks';
import {exportAllTrips} from '../redux/thunks/gpxExportThunks';
import {HEADER_CURVE_DEPTH, SCREEN_MARGIN} from '../theme/metrics';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {appVersion} = useServices();
  const [language] = useSetting('locale');

  return (
    <>
      <ScreenHeader
        isOverContent
        icon={Settings}
        title={t('common.tabs.Settings')}
        description={t('settings.description')}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <UnitSettings />
        <SettingsSection title={t('common.tabs.Trips')}>
          <LockScreenSetting />
          <SyncSettings />
          <LinkRow
            title={t('settings.exportAll')}
            icon={Share}
            onPress={() => dispatch(exportAllTrips())}
          />
        </SettingsSection>
        <SpeedAlertSettings />
        <SettingsSection title={t('settings.general')}>
          <LinkRow
            title={t('settings.language.title')}
            value={
              language
                ? LANGUAGE_NAMES[language]
                : t('settings.language.system')
            }
            onPress={() => navigation.navigate('Language')}
          />
          <LinkRow
            title={t('settings.permissions.title')}
            onPress={() => navigation.navigate('Permissions')}
          />
          <LinkRow
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            title={t('settings.licenses.link')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
        <AppText variant="caption" color="textMuted" align="center">
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    padding: SCREEN_MARGIN,
    paddingTop: HEADER_CURVE_DEPTH + 8,
    gap: 12,
  },
});

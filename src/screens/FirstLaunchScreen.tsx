import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {CurvedBackground} from '../components/common/CurvedBackground';
import {Logo} from '../components/common/Logo';
import {PermissionCard} from '../components/settings/PermissionCard';
import {useAppDispatch} from '../redux/hooks';
import {settingsChanged} from '../redux/slices/settingsSlice';
import {requestBasicPermissions} from '../redux/thunks/deviceThunks';
import {SCREEN_MARGIN} from '../theme/metrics';

const LOGO_TO_SCREEN_HEIGHT = 0.11;

export function FirstLaunchScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeFirstLaunch(): Promise<void> {
    setIsRequesting(true);
    await dispatch(requestBasicPermissions());
    dispatch(settingsChanged({hasCompletedFirstLaunch: true}));
  }

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.header, {paddingTop: insets.top + 8}]}>
          <CurvedBackground curveDepth={36} />
          <View style={styles.brand}>
            <Logo size={frame.height * LOGO_TO_SCREEN_HEIGHT} />
            <AppText
              variant="display"
              color="onDark"
              role="heading"
              style={styles.name}>
              {t('common.appName')}
            </AppText>
            <AppText color="onDark" align="center" maxFontSizeMultiplier={1.3}>
              {t('launch.tagline')}
            </AppText>
          </View>
        </View>
        <View style={styles.cards}>
          <PermissionCard name="locationWhenInUse" />
          <PermissionCard name="locationAlways" />
          <PermissionCard name="motion" />
        </View>
      </ScrollView>
      <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
        <Button
          label={t('common.continue')}
          isDisabled={isRequesting}
          onPress={completeFirstLaunch}
        />
        <Button
          label={t('launch.privacyLink')}
          variant="plain"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 68,
  },
  brand: {alignItems: 'center'},
  name: {fontSize: 40, lineHeight: 50},
  cards: {
    marginTop: -52,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
    gap: 10,
  },
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});

import Check from 'lucide-react-native/icons/check';
import Flip from 'lucide-react-native/icons/flip-vertical-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from '../components/common/Chip';
import {IconButton} from '../components/common/IconButton';
import {HeadUpReadout} from '../components/speed/HeadUpReadout';
import {useGoBack} from '../hooks/useGoBack';
import {useSetting} from '../hooks/useSetting';
import {useColors} from '../theme/useColors';

export function HeadUpDisplayScreen(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const [isMirrored, setIsMirrored] = useSetting('isHeadUpDisplayMirrored');
  const [isLandscape, setIsLandscape] = useSetting('isHeadUpDisplayLandscape');
  const MirrorIcon = isMirrored ? Check : Flip;
  const RotateIcon = isLandscape ? Check : RotateCw;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.headUpBackground,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <StatusBar hidden />
      <HeadUpReadout isMirrored={isMirrored} isLandscape={isLandscape} />
      <View style={styles.controls}>
        <Chip
          text={t('speed.mirror')}
          leading={<MirrorIcon size={18} color={colors.onDarkAccent} />}
          isChecked={isMirrored}
          onPress={() => setIsMirrored(!isMirrored)}
        />
        <Chip
          text={t('speed.rotate')}
          leading={<RotateIcon size={18} color={colors.onDarkAccent} />}
          isChecked={isLandscape}
          onPress={() => setIsLandscape(!isLandscape)}
        />
        <View style={styles.close}>
          <IconButton
            label={t('common.close')}
            icon={X}
            fill="onDarkHighlight"
            onPress={goBack}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 8,
  },
  close: {marginLeft: 'auto'},
});

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconIllustration} from '../components/common/IconIllustration';
import {MessageView} from '../components/common/MessageView';
import {ScreenHeader} from '../components/common/ScreenHeader';
import type {LaunchFailure} from '../redux/slices/interfaceSlice';
import {useColors} from '../theme/useColors';

interface FailureScreenProps {
  failure: LaunchFailure | 'unexpectedError';
  onRetry: () => void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScreenHeader
        title={t('common.appName')}
        description={t('launch.subtitle')}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <MessageView
          illustration={<IconIllustration icon={TriangleAlert} />}
          title={t(`launch.${failure}.title`)}
          description={t(`launch.${failure}.description`)}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, paddingBottom: 64},
});

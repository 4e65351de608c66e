import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGoBack} from '../../hooks/useGoBack';
import {IconIllustration} from '../common/IconIllustration';
import {MessageView} from '../common/MessageView';
import {MapLoadingView} from '../map/MapLoadingView';

interface TripStatusViewProps {
  status: 'loading' | 'failed' | 'missing';
  onRetry: () => void;
}

export function TripStatusView({
  status,
  onRetry,
}: TripStatusViewProps): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();

  if (status === 'loading') {
    return <MapLoadingView />;
  }
  if (status === 'missing') {
    return (
      <MessageView
        illustration={<IconIllustration icon={RouteOff} />}
        title={t('tripDetail.missing.title')}
        description={t('tripDetail.missing.description')}
        action={{label: t('tripDetail.missing.action'), onPress: goBack}}
      />
    );
  }
  return (
    <MessageView
      illustration={<IconIllustration icon={TriangleAlert} />}
      title={t('tripDetail.loadFailed.title')}
      description={t('tripDetail.loadFailed.description')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

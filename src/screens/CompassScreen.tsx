import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../components/common/ScreenHeader';

export function CompassScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenHeader
      title={t('common.tabs.Compass')}
      description={t('launch.subtitle')}
    />
  );
}

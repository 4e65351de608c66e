import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../components/common/ScreenHeader';

export function LevelScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenHeader
      title={t('common.tabs.Level')}
      description={t('launch.subtitle')}
    />
  );
}

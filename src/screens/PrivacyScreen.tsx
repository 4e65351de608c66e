import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoCard} from '../components/common/InfoCard';
import {PageLayout} from '../components/settings/PageLayout';

const TOPICS = [
  {name: 'device', icon: ShieldCheck},
  {name: 'addresses', icon: MapPin},
  {name: 'maps', icon: MapIcon},
  {name: 'sync', icon: Cloud},
  {name: 'backups', icon: Archive},
  {name: 'lockScreen', icon: Lock},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <PageLayout
      title={t('settings.privacy.title')}
      description={t('settings.privacy.description')}>
      {TOPICS.map(({name, icon}) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`settings.privacy.${name}.title`)}
          description={t(`settings.privacy.${name}.description`)}
        />
      ))}
    </PageLayout>
  );
}

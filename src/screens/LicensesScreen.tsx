import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIBRARIES_BY_LICENSE} from '../components/settings/librariesByLicense';
import {PageLayout} from '../components/settings/PageLayout';
import {SettingRow} from '../components/settings/SettingRow';
import {SettingsSection} from '../components/settings/SettingsSection';

const CREDITS = ['addresses', 'localities', 'maps', 'font'] as const;

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <PageLayout
      title={t('settings.licenses.title')}
      description={t('settings.licenses.description')}>
      <SettingsSection title={t('settings.licenses.credits')}>
        {CREDITS.map(name => (
          <SettingRow
            key={name}
            title={t(`settings.licenses.${name}.title`)}
            description={t(`settings.licenses.${name}.description`)}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={t('settings.licenses.software')}>
        {Object.entries(LIBRARIES_BY_LICENSE).map(([license, libraries]) => (
          <SettingRow
            key={license}
            title={t('settings.licenses.licenseName', {license})}
            description={libraries.join('\n')}
          />
        ))}
      </SettingsSection>
    </PageLayout>
  );
}

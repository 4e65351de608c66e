import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageLayout} from '../components/settings/PageLayout';
import {RadioRow} from '../components/settings/RadioRow';
import {SettingsSection} from '../components/settings/SettingsSection';
import {LANGUAGES} from '../domain/language';
import {useSetting} from '../hooks/useSetting';
import {LANGUAGE_NAMES} from '../i18n/languageNames';
import {useAppSelector} from '../redux/hooks';
import {selectSystemLanguage} from '../redux/selectors/localeSelectors';

export function LanguageScreen(): ReactElement {
  const {t} = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useSetting('locale');
  const systemLanguage = useAppSelector(selectSystemLanguage);
  return (
    <PageLayout
      title={t('settings.language.title')}
      description={t('settings.language.description')}>
      <SettingsSection>
        <RadioRow
          title={t('settings.language.system')}
          description={LANGUAGE_NAMES[systemLanguage]}
          isSelected={selectedLanguage === null}
          onSelect={() => setSelectedLanguage(null)}
        />
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onSelect={() => setSelectedLanguage(language)}
          />
        ))}
      </SettingsSection>
    </PageLayout>
  );
}

import { useTranslation } from 'react-i18next';

import OptionRow from '../../components/OptionRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { useDeviceLanguageCode } from '../../hooks/useLanguage';
import { findLanguage, LANGUAGES } from '../../i18n/languages';
import { usePreferencesStore } from '../../store/preferencesStore';

export default function LanguageScreen() {
  const { t } = useTranslation('settings');
  const deviceLanguageCode = useDeviceLanguageCode();
  const language = usePreferencesStore((state) => state.language);
  const setLanguage = usePreferencesStore((state) => state.setLanguage);

  return (
    <Screen title={t('language.title')}>
      <ScrollBody>
        <RowGroup role="radiogroup" aria-label={t('language.title')}>
          <OptionRow
            title={t('language.device')}
            subtitle={findLanguage(deviceLanguageCode).nativeName}
            isSelected={language === null}
            onPress={() => setLanguage(null)}
          />
          {LANGUAGES.map(({ code, nativeName }) => (
            <OptionRow
              key={code}
              title={nativeName}
              accessibilityLanguage={code}
              isSelected={language === code}
              onPress={() => setLanguage(code)}
            />
          ))}
        </RowGroup>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('language.hint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

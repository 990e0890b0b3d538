import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useLanguageSelection } from '../../hooks/useLanguage';
import { LANGUAGES } from '../../locales';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { selectedLanguage, selectLanguage } = useLanguageSelection();
  const [saveLanguage] = useAction(selectLanguage);
  const [isChoosing, setIsChoosing] = useState(false);

  // Each language is named in itself, so that its speakers find it whatever the current one is.
  const getLanguageName = (language) => t('language.name', { lng: language });
  const options = [
    { value: null, label: t('language.followPhone') },
    ...LANGUAGES.map((language) => ({ value: language, label: getLanguageName(language) })),
  ];

  return (
    <>
      <Row
        icon="language-outline"
        tone="blue"
        title={t('language.title')}
        subtitle={getLanguageName(i18n.language)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('language.title')}
          options={options}
          value={selectedLanguage}
          onSelect={saveLanguage}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

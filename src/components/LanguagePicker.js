import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { showToast } from './Toast';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = { de: 'Deutsch', fr: 'Français', it: 'Italiano', en: 'English' };

/** A sheet that changes and stores the app's language. */
export function LanguagePicker({ isOpen, onClose }) {
  const { t, i18n } = useTranslation();
  const { preferences } = useServices();

  function chooseLanguage(language) {
    onClose();
    preferences
      .setLanguage(language)
      .catch(() => showToast({ tone: 'error', message: t('languageNotSaved', { lng: language }) }));
  }

  return (
    <Sheet isOpen={isOpen} title={t('language')} onClose={onClose}>
      <View role="radiogroup">
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <ListRow
            key={language}
            title={name}
            isSelected={language === i18n.language}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}

import { LANGUAGES, localizeText } from '@constata/core';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionMenu } from '../ActionMenu';
import { Button } from '../Button';
import { LANGUAGE_NAMES } from '../LanguagePicker';
import { showToast } from '../Toast';

/** Returns the languages of the form with `formTitle`, starting with `appLanguage` if it has it. */
function listReportLanguages(formTitle, appLanguage) {
  const languages = [...new Set([appLanguage, ...LANGUAGES])];
  return typeof formTitle === 'string'
    ? [appLanguage]
    : languages.filter(language => formTitle[language]);
}

/** Shares the PDF of `source` (see `reports.shareReport`), asking for its language if need be. */
export function ReportButton({ source, formTitle, title, ...buttonProps }) {
  const { t, i18n } = useTranslation('sent');
  const { adapters, reports } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [percent, setPercent] = useState(null);
  const abortControllerRef = useRef(null);
  const languages = listReportLanguages(formTitle, i18n.language);

  // A share sheet must not open over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareReport(language) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setPercent(0);
    try {
      await reports.shareReport(source, {
        language,
        title: `${localizeText(formTitle, language)} ${title}`,
        signal,
        onProgress: fraction => setPercent(Math.round(100 * fraction)),
      });
    } catch (error) {
      if (!signal.aborted) {
        adapters.logger.logError(error);
        const code = error.isTransient ? 'networkFailure' : error.code;
        showToast({
          tone: 'error',
          message: t([`report.errors.${code}`, 'report.errors.unknown']),
        });
      }
    }
    setPercent(null);
  }

  function getLabel() {
    if (percent === null) {
      return t(source.receipt ? 'report.save' : 'report.share');
    }
    return percent === 0 ? t('report.rendering') : t('report.downloading', { percent });
  }

  return (
    <>
      <Button
        icon={source.receipt ? 'download-outline' : 'share-outline'}
        label={getLabel()}
        isLoading={percent !== null}
        onPress={() => (languages.length > 1 ? setIsMenuOpen(true) : shareReport(languages[0]))}
        {...buttonProps}
      />
      <ActionMenu
        title={t('report.language')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={languages.map(language => ({
          icon: 'document-text-outline',
          label: LANGUAGE_NAMES[language],
          onPress: () => shareReport(language),
        }))}
      />
    </>
  );
}

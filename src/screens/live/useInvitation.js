import { buildSessionLink, formatSessionCode } from '@constata/core';
import { showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

export function useInvitation(instanceHost, code) {
  const { t } = useTranslation('live', { keyPrefix: 'invitation' });
  const { clipboard, sharing, logger } = useServices().adapters;
  const link = buildSessionLink({ baseUrl: `https://${instanceHost}/api`, code });

  function reportFailure(error) {
    logger.logError(error);
    showToast({ tone: 'error', message: t('failed') });
  }

  async function copyLink() {
    await clipboard.setText(link);
    showToast({ message: t('copied') });
  }

  async function shareLink() {
    await sharing.shareText(`${t('message', { code: formatSessionCode(code) })}\n${link}`);
  }

  return {
    link,
    copyLink: () => copyLink().catch(reportFailure),
    shareLink: () => shareLink().catch(reportFailure),
  };
}

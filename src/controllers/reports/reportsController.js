import uuid from 'react-native-uuid';
import { createReceiptApi } from '../../api/reportsApi';

const DOWNLOAD_DIRECTORY = 'reports';
// At 4 bytes a character, this still fits the 255 bytes of a file name.
const MAX_FILE_NAME_LENGTH = 60;

function buildFileName(title) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  return `${[...words].slice(0, MAX_FILE_NAME_LENGTH).join('').trim()}.pdf`;
}

/** Hands PDF reports to the share sheet. The app itself keeps none. */
export function createReportsController({ adapters, getApi }) {
  const { fileSystem, sharing, logger } = adapters;

  function downloadReport({ receipt, principal, responseId }, language, options) {
    return receipt
      ? createReceiptApi(adapters, receipt).downloadReport(language, options)
      : getApi(principal).downloadReport(responseId, language, options);
  }

  return {
    start: () => fileSystem.deletePath(DOWNLOAD_DIRECTORY).catch(logger.logError),

    async clearCache(principal) {
      if (principal.type === 'member') {
        await sharing.deleteSharedCopy().catch(logger.logError);
      }
    },

    /** `source` is `{ principal, responseId }` or `{ receipt }`; `title` names the file. */
    async shareReport(source, { language, title, signal, onProgress }) {
      const localUri = `${DOWNLOAD_DIRECTORY}/${uuid.v4()}.pdf`;
      try {
        await downloadReport(source, language, { localUri, signal, onProgress });
        const uri = await fileSystem.getUri(localUri);
        await sharing.shareFile({ uri, mime: 'application/pdf', fileName: buildFileName(title) });
      } finally {
        await fileSystem.deletePath(localUri);
      }
    },
  };
}

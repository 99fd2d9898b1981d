import { createSentResponsesApi } from '../api/reportsApi';
import { createReceiptsController } from '../controllers/reports/receiptsController';
import { createReportsController } from '../controllers/reports/reportsController';
import { createSentResponsesController } from '../controllers/reports/sentResponsesController';

export function createReportServices(services) {
  const { adapters, store, storage, forms, submissions, liveSessions } = services;
  const { fileSystem, logger } = adapters;
  const getApi = principal => createSentResponsesApi(services.getApiClient(principal), fileSystem);
  const sentResponses = createSentResponsesController({ store, storage, logger, getApi });
  const receipts = createReceiptsController({ adapters, store, storage });
  const reports = createReportsController({ adapters, getApi });

  forms.onCacheCleared(reports.clearCache);
  forms.onCacheCleared(sentResponses.clearCache);
  forms.onCacheCleared(receipts.deleteMemberReceipts);
  submissions.onSubmitted(sentResponses.cacheSubmission);
  submissions.onSubmitted(receipts.addSubmissionReceipt);
  liveSessions.onSessionJoined(receipts.addSessionReceipt);

  return { sentResponses, receipts, reports };
}

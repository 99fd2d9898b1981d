import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@constata/core';
import pLimit from 'p-limit';
import { createDocumentOnce } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';
import { loadResponseContent } from './responseContent.js';

// A report can be rendered again, so it is stored only for ranged downloads and early repeats.
const REPORT_RETENTION_MS = 7 * DAY_MS;
// A report with 500 photos takes a few hundred MB of the function's memory.
const PARALLEL_RENDERING_COUNT = 2;

function getReports({ firestore }) {
  return firestore.collection('reports');
}

async function storeReport(context, reference, copy, language) {
  const { renderReport } = await import('./pdf/renderReport.js');
  const pdf = await renderReport(context, await loadResponseContent(context, copy), language);
  const report = {
    responseId: copy.response.id,
    blobId: `report-${randomUUID()}`,
    bytes: pdf.length,
    sha256: calculateSha256(pdf),
    expiresAt: new Date(context.getNow().getTime() + REPORT_RETENTION_MS),
  };
  await context.blobStore.writeBlob(report.blobId, pdf);
  // Two renderings differ in their bytes, so concurrent requests must settle on one.
  if (!(await createDocumentOnce(reference, report))) {
    await context.blobStore.deleteBlob(report.blobId);
  }
}

/**
 * Returns `getReport(copy, language)`, which resolves to `{ blobId, bytes, sha256 }` of the PDF for
 * `copy` (`{ response, hasHostOnlyFields }`), rendering it if it is not stored.
 */
export function createReportLoader(context) {
  const limitRendering = pLimit(PARALLEL_RENDERING_COUNT);

  return async function getReport(copy, language) {
    const variant = copy.hasHostOnlyFields ? 'full' : 'shared';
    const reference = getReports(context).doc(`${copy.response.id}.${variant}.${language}`);
    const findReport = async () => (await reference.get()).data();

    // An earlier request in the queue may have stored the same report.
    async function renderIfMissing() {
      if (!(await findReport())) {
        await storeReport(context, reference, copy, language);
      }
      return findReport();
    }
    return (await findReport()) ?? limitRendering(renderIfMissing);
  };
}

async function deleteMatchingReports(context, query) {
  for (const snapshot of (await query.get()).docs) {
    await context.blobStore.deleteBlob(snapshot.get('blobId'));
    await snapshot.ref.delete();
  }
}

export function deleteReports(context, responseId) {
  return deleteMatchingReports(context, getReports(context).where('responseId', '==', responseId));
}

export function deleteExpiredReports(context) {
  const query = getReports(context).where('expiresAt', '<=', context.getNow());
  return deleteMatchingReports(context, query);
}

import { LANGUAGES } from '@constata/core';
import { Router } from 'express';
import { z } from 'zod';
import { requireCaller } from '../http/callers.js';
import { HttpError } from '../http/HttpError.js';
import { sendBlob } from '../http/sendBlob.js';
import { idSchema, parseInput } from '../http/validation.js';
import { responseSearchSchema, searchResponses } from '../responses/responseSearch.js';
import { canReadResponse, getResponse } from '../responses/responseStore.js';
import { deleteReceipts, findReceiptResponse, issueAnonymousReceipt } from './receipts.js';
import { createReportLoader, deleteExpiredReports, deleteReports } from './reportStore.js';
import { loadResponseContent } from './responseContent.js';

const languageSchema = z.enum(LANGUAGES);

function createRouter(context) {
  const requireMember = requireCaller(context, ['member']);
  const getReport = createReportLoader(context);

  async function getMemberCopy({ caller, params }) {
    const response = await getResponse(context, parseInput(idSchema, params.responseId));
    if (!response || !(await canReadResponse(context, caller, response))) {
      throw new HttpError(404, 'notFound', 'The caller can read no response with this id');
    }
    return { response, hasHostOnlyFields: true };
  }

  async function getReceiptCopy(request) {
    const response = await findReceiptResponse(context, request.get('X-Receipt-Token'));
    if (!response) {
      throw new HttpError(409, 'responseNotSubmitted', 'The host has not submitted the response');
    }
    return { response, hasHostOnlyFields: false };
  }

  async function getRequestedReport(request, getCopy) {
    const copy = await getCopy(request);
    return getReport(copy, parseInput(languageSchema, request.params.language));
  }

  const describeReport = getCopy => async (request, reply) => {
    const { bytes, sha256 } = await getRequestedReport(request, getCopy);
    reply.json({ bytes, sha256 });
  };

  const sendReport = getCopy => async (request, reply) => {
    const { blobId } = await getRequestedReport(request, getCopy);
    await sendBlob(context, request, reply, {
      blobId,
      mime: 'application/pdf',
      fileName: 'report.pdf',
    });
  };

  async function sendOwnResponses({ caller, query }, reply) {
    const input = parseInput(responseSearchSchema, query);
    const page = await searchResponses(context, { ...input, submittedBy: caller.id });
    reply.json({ results: page.responses, nextCursor: page.nextCursor });
  }

  async function sendResponseContent(request, reply) {
    reply.json(await loadResponseContent(context, await getMemberCopy(request)));
  }

  async function sendReceiptStatus(request, reply) {
    const response = await findReceiptResponse(context, request.get('X-Receipt-Token'));
    reply.json({ title: response?.title ?? '', submittedAt: response?.submittedAt ?? null });
  }

  return Router()
    .get('/responses', requireMember, sendOwnResponses)
    .get('/responses/:responseId', requireMember, sendResponseContent)
    .post('/responses/:responseId/reports/:language', requireMember, describeReport(getMemberCopy))
    .get('/responses/:responseId/reports/:language', requireMember, sendReport(getMemberCopy))
    .get('/receipt', sendReceiptStatus)
    .post('/receipt/reports/:language', describeReport(getReceiptCopy))
    .get('/receipt/reports/:language', sendReport(getReceiptCopy));
}

export const reportResource = {
  createRouter,
  deleteExpiredData: deleteExpiredReports,
  onResponseStored: issueAnonymousReceipt,

  async onResponseDeleted(context, response) {
    await deleteReceipts(context, response.id);
    await deleteReports(context, response.id);
  },
};

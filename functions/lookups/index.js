import { LANGUAGES, LOOKUP_QUERY_LENGTH } from '@constata/core';
import { Router } from 'express';
import { z } from 'zod';
import { requireCaller } from '../http/callers.js';
import { HttpError } from '../http/HttpError.js';
import { idSchema, parseInput } from '../http/validation.js';
import { responseSearchSchema } from '../responses/responseSearch.js';
import { decompressJson } from '../storage/compressedJson.js';
import { searchLinkableResponses, verifyLinkedResponses } from './linkedResponses.js';
import { createReferenceDataLoader } from './referenceDataStore.js';
import { searchAddresses } from './search/addressIndex.js';
import { searchCompanies } from './search/companyIndex.js';
import { openSearchIndex } from './search/searchIndex.js';

const RESULT_LIMIT = 6;

const searchRequestSchema = z.object({
  q: z.string().trim().max(LOOKUP_QUERY_LENGTH.max).default(''),
  language: z.enum(LANGUAGES).default('de'),
});
const linkRequestSchema = responseSearchSchema.extend({ formId: idSchema });

function createSearchHandler(context, name, searchIndex) {
  const loadIndex = createReferenceDataLoader(context, name, openSearchIndex);

  return async function handleSearch(request, response) {
    const { q, language } = parseInput(searchRequestSchema, request.query);
    if (q.length < LOOKUP_QUERY_LENGTH.min) {
      response.json({ results: [] });
      return;
    }
    const index = await loadIndex();
    if (!index) {
      throw new HttpError(404, 'referenceDataMissing', `No ${name} have been imported`);
    }
    response.json({ results: searchIndex(index.data, q, { limit: RESULT_LIMIT, language }) });
  };
}

function createBankTableHandler(context) {
  const loadBanks = createReferenceDataLoader(context, 'banks', decompressJson);

  return async function handleBankTable(request, response) {
    const { version, data } = (await loadBanks()) ?? { version: null, data: {} };
    response.json(request.query.version === version ? { version } : { version, banksByIid: data });
  };
}

function createRouter(context) {
  const requireAnyCaller = requireCaller(context, ['member', 'guest', 'anonymous']);
  const handleAddressSearch = createSearchHandler(context, 'addresses', searchAddresses);
  const handleCompanySearch = createSearchHandler(context, 'companies', searchCompanies);

  async function handleResponseSearch(request, response) {
    const input = parseInput(linkRequestSchema, request.query);
    response.json(await searchLinkableResponses(context, request.caller, input));
  }

  return Router()
    .get('/lookups/addresses', requireAnyCaller, handleAddressSearch)
    .get('/lookups/companies', requireAnyCaller, handleCompanySearch)
    .get('/lookups/banks', requireAnyCaller, createBankTableHandler(context))
    .get('/lookups/responses', requireCaller(context, ['member']), handleResponseSearch);
}

export const lookupResource = { createRouter, verifyResponse: verifyLinkedResponses };

import { createLookupsController } from '../controllers/lookups/lookupsController';

export function createLookupServices({ adapters, store, storage, forms, getApiClient }) {
  const { logger } = adapters;
  return { lookups: createLookupsController({ store, storage, forms, logger, getApiClient }) };
}

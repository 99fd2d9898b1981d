export { findCompanyQueryError, validateCompanyUid } from './companyUid.js';
export { createIbanValue, formatIban, normalizeIban, validateIban } from './iban.js';
export { formatAddress, formatCityLine, formatStreetLine, LOOKUP_QUERY_LENGTH } from './lookups.js';

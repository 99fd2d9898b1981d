import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { findCompanyQueryError } from './companyUid.js';
import { formatIban, validateIban } from './iban.js';
import { formatAddress } from './lookups.js';

const textSchema = z.string().max(LIMITS.textLength);

/** A lookup value is a picked record with `recordShape`, or typed text flagged as unverified. */
function createLookupSchema(recordShape) {
  return z.union([
    z.strictObject(recordShape),
    z.strictObject({ text: textSchema.regex(/\S/), isUnverified: z.literal(true) }),
  ]);
}

function createError(code) {
  return code ? { code } : null;
}

export const swissValueTypes = {
  address: {
    schema: createLookupSchema({
      street: textSchema,
      houseNumber: textSchema,
      postcode: z.string().regex(/^\d{4}$/),
      city: textSchema,
      canton: z.string().length(2),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    }),
    format: value => (value.isUnverified ? value.text.trim() : formatAddress(value)),
  },

  company: {
    schema: createLookupSchema({
      uid: z.string().regex(/^CHE-\d{3}\.\d{3}\.\d{3}$/),
      name: textSchema,
      legalForm: textSchema,
      city: textSchema,
    }),
    findError: value => createError(findCompanyQueryError(value.uid ?? value.text)),
    format: value =>
      value.isUnverified
        ? value.text.trim()
        : `${[value.name, value.city].filter(Boolean).join(', ')} (${value.uid})`,
  },

  iban: {
    schema: z.strictObject({
      iban: textSchema,
      bankName: textSchema.nullish(),
      bic: textSchema.nullish(),
    }),
    findError: value => createError(validateIban(value.iban).errorCode),
    format: value =>
      [formatIban(validateIban(value.iban).iban), value.bankName].filter(Boolean).join(', '),
  },

  // The title is stored beside the id so that the value displays offline and to session guests.
  link: {
    schema: z.strictObject({
      responseId: z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/),
      title: textSchema,
    }),
    format: value => value.title,
  },
};

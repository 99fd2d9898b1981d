import { z } from 'zod';
import { locationValueTypes } from '../location/locationValueTypes.js';
import { mediaValueTypes } from '../media/mediaValueTypes.js';
import { swissValueTypes } from '../swiss/swissValueTypes.js';
import { basicValueTypes } from './basicValueTypes.js';

/**
 * One entry per field type:
 * - `schema` checks the shape of a value. Types that hold a list of items (table rows,
 *   attachments) have an `itemSchema` instead, for an item without `id` and `sortIndex`.
 * - `findError(value, field, context)` returns what blocks Submit for a well-formed value.
 * - `format(value, field, { language, listsById })` returns the value as text.
 */
export const VALUE_TYPES = {
  ...basicValueTypes,
  ...mediaValueTypes,
  ...locationValueTypes,
  ...swissValueTypes,
};

const ID_PATTERN = /^[\w-]{1,64}$/;

// Ids are object keys, so the names that every object inherits are excluded.
const isReservedName = id => id in Object.prototype || id === 'prototype';

export const isValidId = id => ID_PATTERN.test(id) && !isReservedName(id);

export const idSchema = z
  .string()
  .regex(ID_PATTERN, 'must be 1 to 64 ASCII letters, digits, "_" or "-"')
  .refine(id => !isReservedName(id), 'is a reserved name');

const sortIndexSchema = z.number().optional();
const cellsSchema = z.record(z.string(), z.unknown());

/** Returns whether the value of `field` is a list of items: table rows or attachments. */
export function isItemListField(field) {
  return Boolean(VALUE_TYPES[field.type].itemSchema);
}

export function isAttachmentField(field) {
  return field.type !== 'table' && isItemListField(field);
}

export function isValueFilled(value) {
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

/** Checks the shape of `itemValue`: an item of `field` without its `id` and `cells`. */
export function isItemValueWellFormed(field, itemValue) {
  if (typeof itemValue !== 'object' || Array.isArray(itemValue)) {
    return false;
  }
  const { sortIndex, ...properties } = itemValue;
  return (
    sortIndexSchema.safeParse(sortIndex).success &&
    VALUE_TYPES[field.type].itemSchema.safeParse(properties).success
  );
}

function isItemWellFormed(field, item) {
  const { id, cells, ...itemValue } = item ?? {};
  const hasExpectedCells = field.type === 'table' ? cellsSchema.safeParse(cells).success : !cells;
  return (
    idSchema.safeParse(id).success && hasExpectedCells && isItemValueWellFormed(field, itemValue)
  );
}

/** Checks the shape of the filled `value` of `field`. The cells of a table are not inspected. */
export function isValueWellFormed(field, value) {
  if (!isItemListField(field)) {
    return VALUE_TYPES[field.type].schema.safeParse(value).success;
  }
  return (
    Array.isArray(value) &&
    value.every(item => isItemWellFormed(field, item)) &&
    new Set(value.map(item => item.id)).size === value.length
  );
}

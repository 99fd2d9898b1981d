import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { LANGUAGES } from '../text/index.js';
import { idSchema, VALUE_TYPES } from './valueTypes.js';

const textSchema = z.string().refine(text => !text.includes('\0'), 'contains a NUL character');

const translationsSchema = z
  .partialRecord(z.enum(LANGUAGES), textSchema)
  .refine(texts => Object.values(texts).some(text => text.trim()), 'needs at least one language');

const localizedTextSchema = z.union([textSchema.trim().min(1), translationsSchema], {
  error: `must be a text, or an object with a text for any of ${LANGUAGES.join(', ')}`,
});

const conditionSchema = z.strictObject({
  fieldId: idSchema,
  op: z.enum(['eq', 'neq', 'filled']),
  value: z.unknown().optional(),
});

const fieldSchema = z.strictObject({
  id: idSchema,
  type: z.enum(Object.keys(VALUE_TYPES)),
  label: localizedTextSchema,
  required: z.boolean().nullish(),
  condition: conditionSchema.nullish(),
  columns: z.lazy(() => z.array(fieldSchema).min(1).max(LIMITS.tableColumnCount)).nullish(),
  listId: idSchema.nullish(),
  linkedFormId: idSchema.nullish(),
  maxCount: z.int().positive().nullish(),
  hint: localizedTextSchema.nullish(),
  isMultiline: z.boolean().nullish(),
  unit: localizedTextSchema.nullish(),
  minValue: z.number().nullish(),
  maxValue: z.number().nullish(),
  isSessionHostOnly: z.boolean().nullish(),
});

const sectionSchema = z.strictObject({
  id: idSchema,
  title: localizedTextSchema,
  firstFieldId: idSchema,
});

export const formSchema = z.strictObject({
  id: idSchema,
  version: z.int().positive().nullish(),
  title: localizedTextSchema,
  isPublic: z.boolean().nullish(),
  publicToken: z.string().nullish(),
  fields: z.array(fieldSchema).min(1).max(LIMITS.formFieldCount),
  sections: z.array(sectionSchema).nullish(),
  titleFieldId: idSchema.nullish(),
  visibleToRoles: z.array(z.string()).nullish(),
  responseVisibleToRoles: z.array(z.string()).nullish(),
  updatedAt: z.string().nullish(),
});

const listItemSchema = z.strictObject({
  id: z.string().trim().min(1),
  label: localizedTextSchema,
  severity: z.enum(['none', 'minor', 'major']).nullish(),
});

export const referenceListSchema = z.object({
  id: idSchema,
  items: z.array(listItemSchema).min(1).max(LIMITS.referenceListItemCount),
});

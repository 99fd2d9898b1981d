import { findField } from './fieldPaths.js';
import { formSchema, referenceListSchema } from './formSchema.js';
import { isValueWellFormed } from './valueTypes.js';

const COMPARABLE_TYPES = ['text', 'number', 'date', 'reflist'];

/**
 * Returns `{ path, message }` for each defect of `form`; the path names fields by id. References
 * to lists and forms are checked against the arrays `listIds` and `formIds` where given.
 */
export function validateFormDefinition(form, { listIds, formIds } = {}) {
  const schemaErrors = listSchemaErrors(formSchema, form);
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  const context = { form, listIds, formIds };
  return [
    ...validateFields(form.fields, 'fields', context),
    ...form.fields.flatMap(table =>
      validateFields(table.columns ?? [], `fields.${table.id}.columns`, { ...context, table }),
    ),
    ...validateFieldReferences(form),
  ];
}

/** Returns `{ path, message }` for each defect of the reference `list`. */
export function validateReferenceList(list) {
  const schemaErrors = listSchemaErrors(referenceListSchema, list);
  return schemaErrors.length > 0 ? schemaErrors : listDuplicateIdErrors(list.items, 'items');
}

function listSchemaErrors(schema, definition) {
  const issues = schema.safeParse(definition).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ path: formatPath(definition, path), message }));
}

function formatPath(definition, keys) {
  let node = definition;
  const segments = keys.map(key => {
    node = node?.[key];
    return typeof key === 'number' && typeof node?.id === 'string' ? node.id : key;
  });
  return segments.join('.');
}

function listDuplicateIdErrors(entries, path) {
  const seenIds = new Set();
  const errors = [];
  for (const { id } of entries) {
    if (seenIds.has(id)) {
      errors.push({ path: `${path}.${id}`, message: `duplicate id "${id}"` });
    }
    seenIds.add(id);
  }
  return errors;
}

function validateFields(fields, path, context) {
  const fieldErrors = fields.flatMap(field =>
    [findPropertyDefect(field, context), findConditionDefect(field, context)]
      .filter(Boolean)
      .map(message => ({ path: `${path}.${field.id}`, message })),
  );
  return [...listDuplicateIdErrors(fields, path), ...fieldErrors];
}

function findPropertyDefect(field, { form, table, listIds, formIds }) {
  const isKnownId = (id, knownIds) => Boolean(id) && (!knownIds || knownIds.includes(id));
  if (table && field.type === 'table') {
    return 'a table cannot be a column of another table';
  }
  if (table && field.isSessionHostOnly) {
    return 'isSessionHostOnly applies to a whole table, not to a column';
  }
  if ((field.type === 'table') !== Boolean(field.columns)) {
    return 'columns is required for type "table" and not allowed for other types';
  }
  if (field.type === 'reflist' && !isKnownId(field.listId, listIds)) {
    return `unknown list "${field.listId}" in listId`;
  }
  if (field.type === 'link' && !isKnownId(field.linkedFormId, formIds && [form.id, ...formIds])) {
    return `unknown form "${field.linkedFormId}" in linkedFormId`;
  }
  if (field.type === 'link' && field.required && form.isPublic) {
    return 'a link cannot be required in a public form: anonymous respondents cannot list responses';
  }
  if ((field.minValue ?? -Infinity) > (field.maxValue ?? Infinity)) {
    return `minValue ${field.minValue} exceeds maxValue ${field.maxValue}`;
  }
  return null;
}

function findConditionDefect(field, { form, table }) {
  if (!field.condition) {
    return null;
  }
  const { fieldId, op, value } = field.condition;
  const siblings = table?.columns ?? form.fields;
  const controllingField = findField(siblings, fieldId) ?? findField(form.fields, fieldId);
  if (!controllingField) {
    return `condition reads unknown field "${fieldId}"`;
  }
  const cycleIds = findConditionCycle(siblings, field);
  if (cycleIds) {
    return `condition cycle: ${cycleIds.join(' -> ')}`;
  }
  if (controllingField.isSessionHostOnly && !(table ?? field).isSessionHostOnly) {
    return `a shared field cannot depend on the isSessionHostOnly field "${fieldId}"`;
  }
  const isComparable =
    COMPARABLE_TYPES.includes(controllingField.type) && isValueWellFormed(controllingField, value);
  if (op !== 'filled' && !isComparable) {
    return `condition cannot compare the ${controllingField.type} field "${fieldId}" with ${JSON.stringify(value)}`;
  }
  return null;
}

/** Returns the ids on the condition chain from `startField` back to itself, or null. */
function findConditionCycle(fields, startField) {
  const chainIds = new Set();
  let field = startField;
  while (field?.condition && !chainIds.has(field.id)) {
    chainIds.add(field.id);
    field = findField(fields, field.condition.fieldId);
  }
  return field === startField ? [...chainIds, startField.id] : null;
}

function validateFieldReferences({ fields, sections, titleFieldId }) {
  const errors = listDuplicateIdErrors(sections ?? [], 'sections');
  let previousFieldIndex = -1;
  for (const { id, firstFieldId } of sections ?? []) {
    const fieldIndex = fields.findIndex(field => field.id === firstFieldId);
    if (fieldIndex <= previousFieldIndex) {
      const cause = fieldIndex < 0 ? 'is unknown' : 'does not follow the previous section';
      errors.push({ path: `sections.${id}`, message: `firstFieldId "${firstFieldId}" ${cause}` });
    }
    previousFieldIndex = Math.max(previousFieldIndex, fieldIndex);
  }
  const titleField = findField(fields, titleFieldId);
  if (titleFieldId && (!titleField || titleField.isSessionHostOnly)) {
    const cause = titleField ? 'must not be isSessionHostOnly' : 'is unknown';
    errors.push({ path: 'titleFieldId', message: `field "${titleFieldId}" ${cause}` });
  }
  return errors;
}

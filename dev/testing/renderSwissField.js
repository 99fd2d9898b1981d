import { createLookupInstance } from '../fakes/createLookupInstance.js';
import { buildForm } from './formBuilders.js';
import { renderFormFill } from './formFillHarness.js';

/** Opens a form whose only field has the id, the label and the type `type`. */
export function renderSwissField(type, properties) {
  const fields = [{ id: type, type, ...properties }];
  return renderFormFill(fields, { instance: createLookupInstance(buildForm(fields)) });
}

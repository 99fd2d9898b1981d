import { damageReportForm } from './damageReportForm.js';
import { fireSafetyForm } from './fireSafetyForm.js';
import { flatHandoverForm } from './flatHandoverForm.js';
import { siteReportForm } from './siteReportForm.js';

/** In publishing order: a `linkedFormId` names the form itself or an earlier one. */
export const seedForms = [flatHandoverForm, damageReportForm, siteReportForm, fireSafetyForm];

export { seedReferenceLists } from './referenceLists.js';

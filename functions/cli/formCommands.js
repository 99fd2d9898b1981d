import { localizeText } from '@constata/core';
import {
  getExistingFormSummary,
  getFormVersion,
  listFormSummaries,
  listPublishingErrors,
  publishForm,
  withdrawForm,
} from '../forms/formStore.js';
import { HttpError } from '../http/HttpError.js';
import { readFormFile } from './formFiles.js';
import { formatTable } from './formatTable.js';

async function readValidForm(context, filePath) {
  const definition = await readFormFile(filePath);
  const issues = await listPublishingErrors(context, definition);
  if (issues.length > 0) {
    throw new HttpError(422, 'invalidForm', `${filePath} is not a valid form`, { issues });
  }
  return definition;
}

function buildTableRow({ id, version, title, isWithdrawn, isPublic, visibleToRoles }) {
  return {
    ID: id,
    VERSION: version,
    STATUS: isWithdrawn ? 'withdrawn' : 'published',
    PUBLIC: isPublic ? 'yes' : 'no',
    'VISIBLE TO': visibleToRoles.join(', ') || 'all members',
    TITLE: localizeText(title, 'en'),
  };
}

export function addFormCommands(program, { getContext, print }) {
  const forms = program.command('forms').description('validate, publish and withdraw forms');

  forms
    .command('validate')
    .description("check a form against the schema and this instance's lists and forms")
    .argument('<file>', 'form definition in JSON')
    .action(async filePath => {
      const { id, title, fields } = await readValidForm(getContext(), filePath);
      print(`Form "${id}" (${localizeText(title, 'en')}) is valid. Fields: ${fields.length}.`);
    });

  forms
    .command('publish')
    .description('publish a form, a new version of it, or a withdrawn form again')
    .argument('<file>', 'form definition in JSON')
    .action(async filePath => {
      const context = getContext();
      const { id, version } = await publishForm(context, await readValidForm(context, filePath));
      print(`Form "${id}" is published as version ${version}.`);
    });

  forms
    .command('withdraw')
    .description('hide a form and refuse new responses to it')
    .argument('<formId>')
    .action(async formId => {
      await withdrawForm(getContext(), formId);
      print(`Form "${formId}" is withdrawn. Its responses are kept.`);
    });

  forms
    .command('list')
    .description('list all forms')
    .action(async () => {
      print(formatTable((await listFormSummaries(getContext())).map(buildTableRow)));
    });

  forms
    .command('show')
    .description("print a form's current definition as JSON")
    .argument('<formId>')
    .action(async formId => {
      const { version } = await getExistingFormSummary(getContext(), formId);
      print(JSON.stringify(await getFormVersion(getContext(), formId, version), null, 2));
    });
}

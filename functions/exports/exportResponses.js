import { appendFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getFileExtension, listAttachments } from '@constata/core';
import { getExistingFormSummary, getFormVersion } from '../forms/formStore.js';
import { getFormLists } from '../lists/listStore.js';
import { getUploadBlobId } from '../media/uploadStore.js';
import { streamResponses } from '../responses/responseStore.js';
import { createCsvExport } from './csvExport.js';

async function createEmptyDirectory(directory) {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`The output directory ${directory} is not empty`);
  }
}

/** Returns every version of the form `formId`, newest first, and the lists that they use. */
async function loadFormHistory(context, formId) {
  const summary = await getExistingFormSummary(context, formId);
  const formVersions = [];
  const listsById = {};
  for (let version = summary.version; version >= 1; version -= 1) {
    const form = await getFormVersion(context, formId, version);
    formVersions.push(form);
    Object.assign(listsById, await getFormLists(context, form));
  }
  return { formVersions, listsById };
}

/** Returns a copy of `response` for export, in which each attachment has a `filePath`. */
function buildExportedResponse(form, response) {
  const { formTitle, requestHash, sessionId, ...exportedResponse } = structuredClone(response);
  for (const { fieldPath, attachment } of listAttachments(form, exportedResponse.values)) {
    const fileName = `${fieldPath}.${getFileExtension(attachment.mime)}`;
    attachment.filePath = `media/${response.id}/${fileName}`;
  }
  return exportedResponse;
}

async function writeMediaFiles(context, form, response, outputDirectory) {
  for (const { attachment } of listAttachments(form, response.values)) {
    const filePath = path.join(outputDirectory, attachment.filePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, context.blobStore.streamBlob(getUploadBlobId(attachment.remoteKey)));
  }
}

/**
 * Writes the responses to `formId` from `startTime` to before `endTime` as JSON and CSV into the
 * empty `outputDirectory`, and returns their number. Memory use does not grow with that number.
 */
export async function exportResponses(context, options) {
  const { formId, outputDirectory, language, includesMedia } = options;
  // A response that arrives during the export could have a form version that is not loaded.
  const endTime = new Date(Math.min(options.endTime ?? Infinity, context.getNow()));
  const startTime = options.startTime ?? new Date(0);
  const { formVersions, listsById } = await loadFormHistory(context, formId);

  await createEmptyDirectory(outputDirectory);
  await writeFile(path.join(outputDirectory, 'forms.json'), JSON.stringify(formVersions, null, 2));
  const csvExport = await createCsvExport({ outputDirectory, formVersions, language, listsById });
  const jsonPath = path.join(outputDirectory, 'responses.json');

  let responseCount = 0;
  await writeFile(jsonPath, '[');
  for await (const storedResponse of streamResponses(context, { formId, startTime, endTime })) {
    const form = formVersions.find(({ version }) => version === storedResponse.formVersion);
    const response = buildExportedResponse(form, storedResponse);
    await appendFile(jsonPath, `${responseCount > 0 ? ',' : ''}\n${JSON.stringify(response)}`);
    await csvExport.addResponse(form, response);
    if (includesMedia) {
      await writeMediaFiles(context, form, response, outputDirectory);
    }
    responseCount += 1;
  }
  await appendFile(jsonPath, '\n]\n');
  return responseCount;
}

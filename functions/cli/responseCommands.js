import path from 'node:path';
import { LANGUAGES, parseDate } from '@constata/core';
import { InvalidArgumentError, Option } from 'commander';
import { exportResponses } from '../exports/exportResponses.js';
import { formatSwissTime, getSwissDayStart } from '../exports/swissTime.js';
import { getExistingFormSummary } from '../forms/formStore.js';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { RESOURCES } from '../resources.js';
import { searchResponses } from '../responses/responseSearch.js';
import { deleteResponse } from '../responses/responseStore.js';
import { formatTable } from './formatTable.js';

function parseDayStart(text) {
  const { isValid, value } = parseDate(text, 'en');
  if (!isValid) {
    throw new InvalidArgumentError('Write the date as YYYY-MM-DD or DD.MM.YYYY.');
  }
  return getSwissDayStart(value);
}

function buildTableRow({ id, submittedAt, submitterName, title }) {
  return {
    ID: id,
    SUBMITTED: formatSwissTime(submittedAt),
    BY: submitterName ?? '(anonymous)',
    TITLE: title,
  };
}

export function addResponseCommands(program, { getContext, print }) {
  const responses = program.command('responses').description('list, export and delete responses');

  responses
    .command('list')
    .description("list a form's newest responses")
    .argument('<formId>')
    .option('--search <words>', 'only responses with these words in their title')
    .action(async (formId, { search }) => {
      await getExistingFormSummary(getContext(), formId);
      const page = await searchResponses(getContext(), { formId, q: search, pageSize: 100 });
      print(formatTable(page.responses.map(buildTableRow)));
      if (page.nextCursor) {
        print('Older responses are not shown. Use --search, or "responses export".');
      }
    });

  responses
    .command('export')
    .description("write a form's responses as CSV and JSON, with their media")
    .argument('<formId>')
    .requiredOption('-o, --output <directory>', 'a new or empty directory')
    .option('--from <date>', 'only responses submitted on or after this day', parseDayStart)
    .option('--before <date>', 'only responses submitted before this day', parseDayStart)
    .addOption(
      new Option('--language <code>', 'of CSV labels; default: the main one').choices(LANGUAGES),
    )
    .option('--no-media', 'do not download photos, videos, voice notes and signatures')
    .action(async (formId, { output, from, before, language, media }) => {
      const outputDirectory = path.resolve(output);
      const responseCount = await exportResponses(getContext(), {
        formId,
        outputDirectory,
        startTime: from,
        endTime: before,
        language: language ?? (await getInstanceSettings(getContext())).languages[0],
        includesMedia: media,
      });
      print(`Responses exported to ${outputDirectory}: ${responseCount}`);
    });

  responses
    .command('delete')
    .description('delete a response with its media, reports and receipts')
    .argument('<responseId>')
    .requiredOption('--yes', 'confirm that this cannot be undone')
    .action(async responseId => {
      await deleteResponse(getContext(), RESOURCES, responseId);
      print(`Response ${responseId} is deleted.`);
    });
}

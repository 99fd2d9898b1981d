import { stat } from 'node:fs/promises';
import { Presets, SingleBar } from 'cli-progress';
import {
  importAddresses,
  importBanks,
  importCompanies,
  importReferenceList,
} from '../lookups/importReferenceData.js';

/** Runs `runImport(onProgress)` with a progress bar over the total size of `filePaths`. */
async function showProgress(filePaths, runImport) {
  const files = await Promise.all(filePaths.map(filePath => stat(filePath)));
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  const bar = new SingleBar({ format: '{bar} {percentage}% {phase}' }, Presets.shades_classic);
  let readBytes = 0;

  function updateBar(chunkBytes) {
    readBytes += chunkBytes;
    bar.update(readBytes, { phase: readBytes < totalBytes ? 'reading' : 'indexing and saving' });
  }

  bar.start(totalBytes, 0, { phase: 'reading' });
  try {
    return await runImport(updateBar);
  } finally {
    bar.stop();
  }
}

export function addImportCommands(program, { getContext, print }) {
  const importCommand = program
    .command('import')
    .description('replace reference data; a file with an error changes nothing');

  importCommand
    .command('addresses <file>')
    .description("swisstopo's official directory of building addresses (CSV, LV95)")
    .action(async filePath => {
      const count = await showProgress([filePath], onProgress =>
        importAddresses(getContext(), filePath, onProgress),
      );
      print(`Imported ${count} addresses.`);
    });

  importCommand
    .command('banks <file>')
    .description('the SIX bank master (CSV, V3)')
    .action(async filePath => {
      const count = await showProgress([filePath], onProgress =>
        importBanks(getContext(), filePath, onProgress),
      );
      print(`Imported ${count} clearing numbers.`);
    });

  importCommand
    .command('companies <files...>')
    .description('the commercial register: the CSV files of all cantons in one call')
    .action(async filePaths => {
      const count = await showProgress(filePaths, onProgress =>
        importCompanies(getContext(), filePaths, onProgress),
      );
      print(`Imported ${count} companies.`);
    });

  importCommand
    .command('list <listId> <file>')
    .description('a reference list (CSV with id, label or label_de, label_fr, …, and severity)')
    .action(async (listId, filePath) => {
      const count = await showProgress([filePath], onProgress =>
        importReferenceList(getContext(), { listId, filePath }, onProgress),
      );
      print(`Imported ${count} items into the list "${listId}".`);
    });
}

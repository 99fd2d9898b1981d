import { readFile } from 'node:fs/promises';

function decodeText(bytes, filePath) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`${filePath} is not UTF-8 text. Save it as UTF-8.`, { cause: error });
  }
}

/** Returns the form definition in the JSON file `filePath`, without validating it. */
export async function readFormFile(filePath) {
  const text = decodeText(await readFile(filePath), filePath);
  try {
    // Phone keyboards produce composed letters, which a condition's text value must equal.
    return JSON.parse(text.normalize('NFC'));
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${error.message}`, { cause: error });
  }
}

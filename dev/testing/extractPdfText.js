import path from 'node:path';
import { execaNode } from 'execa';

// PDF.js is an ES module that Jest cannot load, so it runs in a process of its own.
const WORKER_PATH = path.join(import.meta.dirname, 'extractPdfTextWorker.js');

/** Returns the text of each page of the PDF in `bytes`, with all white space as single spaces. */
export async function extractPdfPages(bytes) {
  const { ipcOutput } = await execaNode(WORKER_PATH, { input: bytes, nodeOptions: [] });
  return Array.from(ipcOutput[0], pageText => pageText.replace(/\s+/g, ' '));
}

export async function extractPdfText(bytes) {
  return (await extractPdfPages(bytes)).join(' ');
}
